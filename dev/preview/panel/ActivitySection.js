import { useState } from 'react';

import { listActiveHardware, listRecords } from './activity.js';

const URL_PATTERN = /(https?:\/\/\S*[^\s.,])/;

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

/** The fakes record no times, so records are ordered by when the panel first saw them. */
function useNewestFirst(records) {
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
  const records = useNewestFirst(listRecords(services));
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
