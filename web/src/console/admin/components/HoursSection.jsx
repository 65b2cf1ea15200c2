import { mdiClose, mdiPlus } from '@mdi/js';
import { Button, Divider, Stack, Typography } from '@mui/material';
import { isOvernightSpan } from '@quadlight/common/officeHours.js';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { ListError } from './ListError.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Section } from '../../components/layout/Section.jsx';

const TIME_FIELD_PROPS = {
  type: 'time',
  size: 'small',
  slotProps: { inputLabel: { shrink: true } },
  sx: { flex: '1 1 132px' },
};

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONDAY = 1;
const WEEKDAYS = [1, 2, 3, 4, 5];
const DAYS = [...WEEKDAYS, 6, 0];
const DAY_ROW_STYLE = { alignItems: 'center', flexWrap: 'wrap', columnGap: 1 };

function describeClosing({ opensAt, closesAt }) {
  if (!closesAt || !isOvernightSpan({ opensAt, closesAt })) {
    return null;
  }
  return closesAt === opensAt ? 'Open 24 hours' : 'The next day';
}

function SpanFields({ name, dayName, onRemove }) {
  const [opensAt, closesAt] = useWatch({ name: [`${name}.opensAt`, `${name}.closesAt`] });
  return (
    <Stack direction="row" sx={{ alignItems: 'flex-start', pt: 1.5, pb: 0.75 }}>
      <Stack direction="row" sx={{ flex: 1, flexWrap: 'wrap', columnGap: 1, rowGap: 1.5 }}>
        <FormTextField name={`${name}.opensAt`} label="Opens" {...TIME_FIELD_PROPS} />
        <FormTextField
          name={`${name}.closesAt`}
          label="Closes"
          helperText={describeClosing({ opensAt, closesAt })}
          {...TIME_FIELD_PROPS}
        />
      </Stack>
      <IconAction
        icon={mdiClose}
        label="Remove hours"
        subject={dayName}
        edge="end"
        onClick={onRemove}
      />
    </Stack>
  );
}

/** Edits the weekly spans in the form field `name`. `children` explains them. */
export function HoursSection({ name, title, children }) {
  const { getValues } = useFormContext();
  const { fields, append, remove, replace } = useFieldArray({ name });
  const isOpenOn = (day) => fields.some((span) => span.day === day);

  function copyMondayToWeekdays() {
    const spans = getValues(name);
    const mondaySpans = spans.filter(({ day }) => day === MONDAY);
    replace([
      ...WEEKDAYS.flatMap((day) => mondaySpans.map((span) => ({ ...span, day }))),
      ...spans.filter(({ day }) => !WEEKDAYS.includes(day)),
    ]);
  }

  function setAlwaysOpen() {
    replace(DAYS.map((day) => ({ day, opensAt: '00:00', closesAt: '00:00' })));
  }

  return (
    <Section title={title}>
      <Typography variant="body2" color="textSecondary">
        {children}
      </Typography>
      <Stack divider={<Divider />}>
        {DAYS.map((day) => (
          <Stack
            key={day}
            role="group"
            aria-label={DAY_NAMES[day]}
            direction="row"
            sx={DAY_ROW_STYLE}>
            <Typography variant="subtitle2" sx={{ width: 80 }}>
              {DAY_NAMES[day]}
            </Typography>
            <IconAction
              icon={mdiPlus}
              label="Add hours"
              subject={DAY_NAMES[day]}
              onClick={() => append({ day, opensAt: '08:00', closesAt: '17:00' })}
            />
            {isOpenOn(day) ? (
              <Stack sx={{ flex: '1 1 280px' }}>
                {fields.map(
                  (span, index) =>
                    span.day === day && (
                      <SpanFields
                        key={span.id}
                        name={`${name}.${index}`}
                        dayName={DAY_NAMES[day]}
                        onRemove={() => remove(index)}
                      />
                    )
                )}
              </Stack>
            ) : (
              <Typography color="textSecondary">Closed</Typography>
            )}
          </Stack>
        ))}
      </Stack>
      <ListError name={name} />
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        <Button
          variant="outlined"
          size="small"
          disabled={!isOpenOn(MONDAY)}
          onClick={copyMondayToWeekdays}>
          Copy Monday to weekdays
        </Button>
        <Button variant="outlined" size="small" onClick={setAlwaysOpen}>
          Always open
        </Button>
      </Stack>
    </Section>
  );
}
