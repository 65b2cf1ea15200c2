import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import { useState } from 'react';

const NOTIFICATION_LABELS = {
  [NOTIFICATION_CHANNELS.emergency]: 'Emergency notification',
  [NOTIFICATION_CHANNELS.silent]: 'Silent notification',
};
const COMPOSER_LABELS = { sms: 'Text to', email: 'Email to', share: 'Share sheet' };

const URL_PATTERN = /(https?:\/\/\S*[^\s.,])/;

/** Returns what the fakes recorded, as `{key, title, text?, onTap?}`. */
function listRecords(services) {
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

function listActiveHardware({ audio, haptics, keepAwake, locationTracker, torch }) {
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

function LinkedText({ text }) {
  return text.split(URL_PATTERN).map((part, index) =>
    URL_PATTERN.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    )
  );
}

/** Sorts `records` by their first render, newest first, because the fakes store no timestamps. */
function useSortedRecords(records) {
  const [seenKeys, setSeenKeys] = useState([]);
  const newKeys = records.map(({ key }) => key).filter((key) => !seenKeys.includes(key));
  if (newKeys.length > 0) {
    setSeenKeys([...seenKeys, ...newKeys]);
  }
  return records.toSorted(
    (first, second) => seenKeys.indexOf(second.key) - seenKeys.indexOf(first.key)
  );
}

export function ActivitySection({ services }) {
  const records = useSortedRecords(listRecords(services));
  const activeHardware = listActiveHardware(services);

  return (
    <section>
      <h2>What the phone did</h2>
      {activeHardware.length > 0 && <p>Now: {activeHardware.join(', ')}</p>}
      {records.length === 0 && <p>Calls, notifications, messages and links appear here.</p>}
      {records.map(({ key, title, text, onTap }) => (
        <div key={key} className="record">
          <strong>{title}</strong>
          {text && (
            <p>
              <LinkedText text={text} />
            </p>
          )}
          {onTap && <button onClick={onTap}>Tap notification</button>}
        </div>
      ))}
    </section>
  );
}
