import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../../ui/RadioList.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

const DELAYS_MS = [10 * SECOND_MS, 30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS];

export function formatDelay(delayMs, t) {
  return delayMs < MINUTE_MS
    ? t('fakeCall.seconds', { count: delayMs / SECOND_MS })
    : t('fakeCall.minutes', { count: delayMs / MINUTE_MS });
}

export function DelayField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'delayMs' }).field;
  const options = DELAYS_MS.map((delayMs) => ({ value: delayMs, title: formatDelay(delayMs, t) }));
  return (
    <>
      <SectionHeader title={t('fakeCall.delay')} />
      <RadioList label={t('fakeCall.delay')} options={options} value={value} onChange={onChange} />
    </>
  );
}
