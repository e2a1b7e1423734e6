import { planContentSchema, savePlanSchema } from '@bendwell/domain/plans';
import { isDeepStrictEqual } from 'node:util';

import { requireAssignedProvider, requireWritablePatient } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';

const createConflictRefusal = (message, plan) =>
  createRefusal('failed-precondition', message, 'plan.versionConflict', {
    version: plan?.version ?? 0,
    authorName: plan?.createdByName ?? null,
  });

function requireCurrentVersion(activePlan, baseVersion) {
  if (baseVersion !== (activePlan?.version ?? 0)) {
    throw createConflictRefusal(`baseVersion ${baseVersion} is not the active version.`, activePlan);
  }
}

// After a lost response, the provider may edit the plan before saving again. Those edits must not be reported as saved.
function requireSameContent(storedPlan, content) {
  if (!isDeepStrictEqual(planContentSchema.parse(storedPlan), content)) {
    throw createConflictRefusal(`Plan ${storedPlan.id} is already stored with other content.`, storedPlan);
  }
}

async function buildPlanItem(transaction, item, activePlan) {
  const exercise = await transaction.readDocument(`exercises/${item.exerciseId}`);

  if (!exercise) {
    throw createRefusal('not-found', `Exercise ${item.exerciseId} does not exist.`, 'plan.exerciseNotFound');
  }

  const { id, instructions, isArchived, name } = exercise;

  if (isArchived && !activePlan?.items.some((activeItem) => activeItem.exerciseId === id)) {
    throw createRefusal('failed-precondition', `Exercise ${id} is archived.`, 'plan.exerciseArchived', { name });
  }

  return { ...item, id, name, instructions };
}

/** Stores the next version and deactivates the previous one. A retry with the same planId stores nothing more. */
export async function savePlan({ callerId, database, now }, input) {
  const { baseVersion, flexionGoalDeg, items, patientId, planId } = parseInput(savePlanSchema, input);
  const collection = `patients/${patientId}/plans`;

  return database.runTransaction(async (transaction) => {
    const { caller, patient } = await requireAssignedProvider(transaction, callerId, patientId);
    const storedPlan = await transaction.readDocument(`${collection}/${planId}`);

    if (storedPlan) {
      requireSameContent(storedPlan, { flexionGoalDeg, items });
      return { version: storedPlan.version };
    }

    const [activePlan] = await transaction.readDocuments({ collection, where: [['active', '==', true]] });

    requireWritablePatient(patient);
    requireCurrentVersion(activePlan, baseVersion);

    const version = baseVersion + 1;
    const planItems = await Promise.all(items.map((item) => buildPlanItem(transaction, item, activePlan)));

    if (activePlan) {
      transaction.updateDocument(`${collection}/${activePlan.id}`, { active: false, syncedAt: now });
    }

    transaction.writeDocument(`${collection}/${planId}`, {
      version,
      active: true,
      createdBy: caller.id,
      createdByName: caller.displayName,
      createdAt: now,
      syncedAt: now,
      flexionGoalDeg,
      items: planItems,
    });
    transaction.updateDocument(`patientSummaries/${patientId}`, { activePlanVersion: version });

    return { version };
  });
}
