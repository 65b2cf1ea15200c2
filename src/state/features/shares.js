import { uploadShareEvent } from '../actions/shares.js';

export const sharesFeature = {
  outboxTypes: { shareMap: { send: uploadShareEvent }, imOk: { send: uploadShareEvent } },
};
