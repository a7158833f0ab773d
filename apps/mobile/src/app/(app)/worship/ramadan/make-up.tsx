export { MakeUpScreen as default } from '../../../../features/ramadan/make-up-screen';
