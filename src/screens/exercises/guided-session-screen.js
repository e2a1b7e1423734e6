import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { RemovedExerciseScreen } from '@/components/exercises/exercise-placeholders';
import { GuidedExercise } from '@/components/guided/guided-exercise';
import { SessionSummary } from '@/components/guided/session-summary';
import { getStartPosition, listSessionItems } from '@/exercises/rounds';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/services/services-context';
import { selectUser } from '@/store/session-slice';

/** Leads one round of each exercise that is due, beginning with route.params.itemId. */
export function GuidedSessionScreen({ navigation, route }) {
  const { speechSynthesizer } = useServices();
  const dayPlan = useDayPlan(useSelector(selectUser).patientId, useToday());
  // The session keeps the plan that it began with, so that a new version cannot change a count in progress.
  const [session, setSession] = useState(() => createSession(dayPlan, route.params.itemId));
  const [item, ...laterItems] = session.queuedItems;

  useEffect(() => () => speechSynthesizer.stop(), [speechSynthesizer]);

  if (!session.planItems.some(({ id }) => id === route.params.itemId)) {
    return <RemovedExerciseScreen />;
  }

  if (!item) {
    return (
      <SessionSummary dayPlan={dayPlan} hasSkipped={session.skippedItems.length > 0} onClose={navigation.popToTop} />
    );
  }

  return (
    <GuidedExercise
      key={item.id}
      session={session}
      startPosition={getStartPosition(dayPlan.log, item, dayPlan.checkpoint)}
      onFinish={() => setSession({ ...session, queuedItems: laterItems })}
      onSkip={() => setSession({ ...session, queuedItems: laterItems, skippedItems: [...session.skippedItems, item] })}
    />
  );
}

function createSession({ items, log }, firstItemId) {
  const firstItem = items.find(({ id }) => id === firstItemId);

  return { planItems: items, queuedItems: firstItem ? listSessionItems(log, items, firstItem) : [], skippedItems: [] };
}
