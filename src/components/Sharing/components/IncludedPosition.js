import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionDetails } from './PositionDetails.js';
import { CheckboxRow } from '../../ui/CheckboxRow.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { Notice } from '../../ui/Notice.js';
import { usePositionSummary } from '../usePositionSummary.js';

/** Shows the position that the message will hold, and edits the form's field `hasPosition`. */
export function IncludedPosition({ control }) {
  const { t } = useTranslation();
  const summary = usePositionSummary();
  const { value, onChange } = useController({ control, name: 'hasPosition' }).field;

  if (summary.status === 'denied') {
    return <LocationDeniedNotice message={t('imOk.denied')} />;
  }
  if (!summary.position) {
    return (
      <Notice
        tone={summary.status === 'locating' ? 'info' : 'warning'}
        icon="crosshairs-question"
        title={summary.title}
        message={t('imOk.noFix')}
      />
    );
  }
  return (
    <CheckboxRow
      icon="map-marker"
      title={t('imOk.includeLocation')}
      description={summary.title}
      isChecked={value}
      onChange={onChange}>
      <PositionDetails summary={summary} />
    </CheckboxRow>
  );
}
