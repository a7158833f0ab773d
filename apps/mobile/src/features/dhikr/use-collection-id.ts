import { COLLECTION_IDS, type CollectionId } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';

/** Returns the route's `collectionId`, or undefined when no collection has that id. */
export function useCollectionId(): CollectionId | undefined {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  return COLLECTION_IDS.find((id) => id === collectionId);
}
