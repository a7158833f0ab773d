export { CollectionScreen as default } from '../../../../../features/dhikr/collection-screen';
