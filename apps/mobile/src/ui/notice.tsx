import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../i18n/use-error-message';
import { Column, Row } from './layout';
import type { StatusAppearance } from './status-badge';
import { Text } from './text';
import { useToneColors } from './theme';
import { RADII, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface NoticeProps extends StatusAppearance {
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message on a tinted card. */
export function Notice({ icon: Icon, tone, title, message, action }: NoticeProps): ReactNode {
  const { color, tint } = useToneColors(tone);
  return (
    <Row gap={12} align="flex-start" style={{ padding: 16, borderRadius: RADII.card, backgroundColor: tint }}>
      <Icon size={20} color={color} />
      <Column flex={1} align="flex-start">
        {title ? (
          <Text variant="secondaryStrong" style={{ color }}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={{
              minHeight: TOUCH_TARGET,
              minWidth: TOUCH_TARGET,
              justifyContent: 'center',
              marginBottom: -12,
              marginTop: -4,
            }}
          >
            <Text variant="secondaryStrong" style={{ color, textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({
  error,
  action,
}: { error: Error | null } & Pick<NoticeProps, 'action'>): ReactNode {
  const getErrorMessage = useErrorMessage();
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  return message ? <Notice icon={CircleAlert} tone="danger" message={message} action={action} /> : null;
}
