import { TOPIC_IDS, type TopicId } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';

/** Returns undefined when the route names an unknown topic. */
export function useRouteTopicId(): TopicId | undefined {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  return TOPIC_IDS.find((id) => id === topicId);
}

export function openTopic(topicId: TopicId): void {
  router.navigate(`/tools/motorcycle/${topicId}`);
}

export function openNewNote(topicId: TopicId, isCompletedService: boolean): void {
  router.navigate(`/tools/motorcycle/${topicId}/notes/new?isCompletedService=${isCompletedService}`);
}

export function openNote(topicId: TopicId, noteId: string): void {
  router.navigate(`/tools/motorcycle/${topicId}/notes/${noteId}`);
}
