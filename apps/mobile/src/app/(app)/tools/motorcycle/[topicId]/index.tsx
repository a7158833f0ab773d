export { TopicScreen as default } from '../../../../../features/motorcycle/topic-screen';
