export { CollectionTasbihScreen as default } from '../../../../../features/tasbih/collection-tasbih-screen';
