export const EXERCISES_QUERY = { collection: 'exercises' };

export const PLAN_TEMPLATES_QUERY = { collection: 'planTemplates', orderBy: [['sortIndex', 'asc']] };

export const savePlan = (firebase, input) => firebase.callFunction('savePlan', input);
