import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';

const NOTIFICATION_LABELS = {
  [NOTIFICATION_CHANNELS.emergency]: 'Emergency notification',
  [NOTIFICATION_CHANNELS.silent]: 'Silent notification',
};
const COMPOSER_LABELS = { sms: 'Text to', email: 'Email to', share: 'Share sheet' };

/** Returns what the fakes recorded, as `{key, title, text?, onTap?}`. */
export function listRecords(services) {
  const { appState, clipboard, composers, dialer, files, links, permissions, pushGateway } =
    services;

  const recordLists = [
    dialer.dialedNumbers.map((phone) => ({ title: `Dialer opened with ${phone}` })),
    pushGateway.shownNotifications.map(({ title, body, data, channelId }) => ({
      title: `${NOTIFICATION_LABELS[channelId] ?? 'Notification'}: ${title}`,
      text: body,
      onTap() {
        appState.setForeground(true);
        pushGateway.tapNotification(data ?? {});
      },
    })),
    composers.composedMessages.map(({ channel, recipient = '', subject, body }) => ({
      title: `${COMPOSER_LABELS[channel]} ${recipient}`,
      text: [subject, body].filter(Boolean).join('\n'),
    })),
    Array(permissions.settingsOpenCount).fill({
      title: 'System settings opened',
      text: 'Change the permission above.',
    }),
    links.openedUrls.map((text) => ({ title: 'Link opened', text })),
    clipboard.copiedTexts.map((text) => ({ title: 'Copied', text })),
    files.sharedFiles.map(({ fileName, content }) => ({
      title: `Shared ${fileName}`,
      text: JSON.stringify(content),
    })),
  ];
  return recordLists.flatMap((records, listIndex) =>
    records.map((record, index) => ({ ...record, key: `${listIndex}-${index}-${record.title}` }))
  );
}

export function listActiveHardware({ audio, haptics, keepAwake, locationTracker, torch }) {
  const isActiveByLabel = {
    'tracking location': locationTracker.isStarted(),
    'sounding the siren': audio.isSirenPlaying,
    ringing: audio.isRingtonePlaying,
    vibrating: haptics.isVibrating,
    'torch on': torch.isOn,
    'screen kept on': keepAwake.isScreenKeptOn(),
  };
  return Object.keys(isActiveByLabel).filter((label) => isActiveByLabel[label]);
}
