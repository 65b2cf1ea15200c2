import { TIMER_ACTIVITIES } from '@quadlight/common/safetyTimers.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { updateTimerPlan } from '../../../state/safetyTimer/actions.js';
import { timerPlanAtom } from '../../../state/safetyTimer/atoms.js';
import { isWalkActivity } from '../../../state/safetyTimer/rules.js';
import { placesByActivityAtom } from '../../../state/safetyTimer/selectors.js';
import { Button } from '../../ui/Button.js';
import { RadioList } from '../../ui/RadioList.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { WalkingDistance } from '../../ui/map/WalkingDistance.js';
import { ACTIVITY_ICONS } from '../appearances.js';
import { describePlace } from '../timerText.js';

export function ActivityField() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const selectedActivity = useAtomValue(timerPlanAtom).activity;
  const places = useAtomValue(placesByActivityAtom);

  function openPicker(activity) {
    navigation.navigate(activity === 'car' ? 'ParkingSpot' : 'TimerPlace', { activity });
  }

  function selectActivity(activity) {
    if (activity !== selectedActivity) {
      updateTimerPlan(store, { activity, durationMs: null });
    }
    if (!places[activity]) {
      openPicker(activity);
    }
  }

  function createOption(activity) {
    const selectedPlace = places[activity];
    return {
      value: activity,
      icon: ACTIVITY_ICONS[activity],
      title: t(`safetyTimer.activities.${activity}.title`),
      description: selectedPlace
        ? describePlace(activity, selectedPlace, t)
        : t(`safetyTimer.activities.${activity}.empty`),
      children: selectedPlace && isWalkActivity(activity) && (
        <WalkingDistance destination={selectedPlace} />
      ),
    };
  }

  const label = t('safetyTimer.setup.activity');
  return (
    <>
      <SectionHeader title={label} />
      <RadioList
        label={label}
        options={TIMER_ACTIVITIES.map(createOption)}
        value={selectedActivity}
        onChange={selectActivity}
      />
      {places[selectedActivity] && (
        <Button
          variant="text"
          icon="pencil"
          label={t(`safetyTimer.activities.${selectedActivity}.change`)}
          onPress={() => openPicker(selectedActivity)}
        />
      )}
    </>
  );
}
