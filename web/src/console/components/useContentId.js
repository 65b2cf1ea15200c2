import { useState } from 'react';

import { createId } from '../api/createId.js';

/** Returns `getId(text)`, an idempotency key that a retry repeats and an edit changes. */
export function useContentId() {
  const [idsByText] = useState(() => new Map());
  return (text) => {
    if (!idsByText.has(text)) {
      idsByText.set(text, createId());
    }
    return idsByText.get(text);
  };
}
