import type { LinkRequest, LinkRequestFilter } from '@campus/domain';
import { useLocalSearchParams } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../ui/grouped-list';
import { MutationButton } from '../../ui/mutation-button';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { OptionRow } from '../../ui/selection-rows';
import { IconEmblem, StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { useConfirmLinks, useLinkRequests } from './link-queries';

type Warning = 'contested' | 'differentName' | 'unverified';

function listWarnings(request: LinkRequest, allRequests: LinkRequest[]): Warning[] {
  const warnings: Warning[] = [];
  if (allRequests.some((other) => other !== request && other.rosterEntryId === request.rosterEntryId))
    warnings.push('contested');
  if (request.accountName.toLowerCase() !== request.rosterName.toLowerCase()) warnings.push('differentName');
  if (!request.isEmailVerified) warnings.push('unverified');
  return warnings;
}

export function NoLinkRequests(): ReactNode {
  const { t } = useTranslation('rosterLinks');
  return (
    <StateMessage
      graphic={<IconEmblem icon={UserRoundCheck} />}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

export function ConfirmLinksScreen(): ReactNode {
  const { t } = useTranslation('rosterLinks');
  const { courseId, classGroup } = useLocalSearchParams<LinkRequestFilter>();
  const query = useLinkRequests({ courseId, classGroup });
  const requests = query.data ?? [];
  // At most one account is chosen for each roster entry. Until staff choose, a request without warnings is selected.
  const [userIdsByEntry, setUserIdsByEntry] = useState<Record<string, string | null>>({});

  function isSelected(request: LinkRequest): boolean {
    const chosenUserId = userIdsByEntry[request.rosterEntryId];
    return chosenUserId === undefined
      ? listWarnings(request, requests).length === 0
      : chosenUserId === request.userId;
  }

  const links = requests.filter(isSelected).map(({ userId, rosterEntryId }) => ({ userId, rosterEntryId }));
  const confirmation = useConfirmLinks(links);

  return (
    <Screen
      title={t('title')}
      subtitle={classGroup}
      isScrollable={false}
      footer={
        requests.length > 0 && (
          <MutationButton
            label={t('confirm', { count: links.length })}
            isDisabled={links.length === 0}
            mutation={confirmation}
            successMessage={t('done')}
            onSuccess={navigateBack}
          />
        )
      }
    >
      <GroupedList
        query={query}
        header={requests.length > 0 && <Text color="textSecondary">{t('instruction')}</Text>}
        getKey={(request) => request.userId}
        renderItem={(request) => (
          <OptionRow
            role="checkbox"
            title={request.rosterName}
            subtitle={`${request.studentNumber} · ${request.email}`}
            isSelected={isSelected(request)}
            onPress={() =>
              setUserIdsByEntry({
                ...userIdsByEntry,
                [request.rosterEntryId]: isSelected(request) ? null : request.userId,
              })
            }
          >
            {listWarnings(request, requests).map((warning) => (
              <Text key={warning} variant="secondary" color="warning">
                {t(warning, { name: request.accountName })}
              </Text>
            ))}
          </OptionRow>
        )}
        emptyState={<NoLinkRequests />}
      />
    </Screen>
  );
}
