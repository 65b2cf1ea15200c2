import * as fc from 'fast-check';

import {
  addFetchedMessages,
  addMessages,
  applyReadReceipt,
  createConversation,
  createMessageRows,
  getFetchCursor,
} from '../../../src/state/chat/rules.js';

const READ_AT = '2030-01-01T12:00:00.000Z';
const MESSAGES = Array.from({ length: 8 }, (_, index) => ({
  id: `message-${index}`,
  sender: index % 2 === 0 ? 'user' : 'staff',
  body: `Body ${index}`,
  // Each pair shares a timestamp.
  sentAt: `2030-01-01T10:00:0${Math.floor(index / 2)}.000Z`,
  readAt: null,
}));

function fetchInto(conversation, serverMessages) {
  const since = getFetchCursor(conversation) ?? '';
  const fetchedMessages = serverMessages.filter(({ sentAt }) => sentAt >= since);
  return addFetchedMessages(conversation, fetchedMessages);
}

test('after any lost, repeated or reordered frames, one fetch completes the conversation', () => {
  const stepArbitrary = fc.record({ frameIndexes: fc.array(fc.nat()), isFetching: fc.boolean() });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MESSAGES.length });

  function applyStep(conversation, { frameIndexes, isFetching }, stepIndex) {
    const serverMessages = MESSAGES.slice(0, stepIndex + 1);
    const frames = frameIndexes.map((index) => serverMessages[index % serverMessages.length]);
    const nextConversation = addMessages(conversation, frames);
    return isFetching ? fetchInto(nextConversation, serverMessages) : nextConversation;
  }

  const property = fc.property(stepsArbitrary, (steps) => {
    const conversation = steps.reduce(applyStep, createConversation('chat'));
    expect(fetchInto(conversation, MESSAGES).messages).toEqual(MESSAGES);
  });
  fc.assert(property, { seed: 1 });
});

test("a read receipt covers only the other side's messages up to its own", () => {
  const conversation = addMessages(createConversation('chat'), MESSAGES);
  const receipt = { messageId: 'message-2', reader: 'staff', readAt: READ_AT };

  const readMessages = applyReadReceipt(conversation, receipt).messages.filter(
    ({ readAt }) => readAt
  );

  expect(readMessages).toMatchObject([{ id: 'message-0' }, { id: 'message-2' }]);
});

test('a fetch brings a read receipt that was missed', () => {
  const conversation = fetchInto(createConversation('chat'), MESSAGES);
  const readMessages = MESSAGES.map((message) => ({ ...message, readAt: READ_AT }));

  expect(fetchInto(conversation, readMessages).messages).toEqual(readMessages);
});

test('a late copy of a message does not undo its read receipt', () => {
  const readMessage = { ...MESSAGES[0], readAt: READ_AT };

  const { messages } = addMessages(createConversation('chat'), [readMessage, MESSAGES[0]]);

  expect(messages).toEqual([readMessage]);
});

test('a stored message replaces the row of its outbox entry', () => {
  const entries = ['message-0', 'unsent'].map((id) => ({ id, payload: {}, createdAt: READ_AT }));

  expect(createMessageRows([MESSAGES[0]], entries)).toMatchObject([
    { id: 'message-0', status: 'sent' },
    { id: 'unsent', status: 'sending' },
  ]);
});
