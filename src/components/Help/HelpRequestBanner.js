import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHelpStatus } from './HelpRequestScreen.js';
import { helpRequestAtom } from '../../state/help/atoms.js';
import { hasRequestEnded } from '../../state/help/rules.js';
import { undeliveredInputAtom, unreadHelpCountAtom } from '../../state/help/selectors.js';
import { createStylesHook, SPACING } from '../../styles/theme.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';

const UNDELIVERED_APPEARANCE = { icon: 'alert-circle', tone: 'warning' };

function RequestRow({ request, unreadCount, hasUndeliveredInput }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, ...appearance } = useHelpStatus(request);
  const { icon, tone } = hasUndeliveredInput ? UNDELIVERED_APPEARANCE : appearance;
  const styles = useStyles(tone);
  const unreadLabel = t('messages.unread', { count: unreadCount });

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('help.bannerTitle', { context: request.kind })}
      description={
        hasUndeliveredInput
          ? t('help.undelivered.title')
          : t(`help.statuses.${status}.title`, { context: request.kind })
      }
      onPress={() => navigation.navigate('HelpRequest')}
      style={styles.row}>
      {unreadCount > 0 && (
        <View aria-live="polite" style={styles.badge}>
          <Badge tone="emergency" icon="message-text" isSolid label={unreadLabel} />
        </View>
      )}
    </ListRow>
  );
}

/** Links Home to the request. An ended 'call' request is hidden unless it needs attention. */
export function HelpRequestBanner() {
  const request = useAtomValue(helpRequestAtom);
  const unreadCount = useAtomValue(unreadHelpCountAtom);
  const hasUndeliveredInput = useAtomValue(undeliveredInputAtom) !== null;
  const needsAttention = unreadCount > 0 || hasUndeliveredInput;

  if (!request || (request.kind === 'call' && hasRequestEnded(request) && !needsAttention)) {
    return null;
  }
  return (
    <RequestRow
      request={request}
      unreadCount={unreadCount}
      hasUndeliveredInput={hasUndeliveredInput}
    />
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  row: { borderWidth: 2, borderColor: tone.accent, backgroundColor: tone.container },
  badge: { marginTop: SPACING.xs },
}));
