import { createOpenConsultationsSubscription } from '@/sync/consultations-subscriptions';
import { createMessagesSubscription, createOwnCursorsSubscription } from '@/sync/messages-subscriptions';
import { createResourcesSubscription, createResourceViewSubscription } from '@/sync/resources-subscriptions';
import { createReadingsSubscription } from '@/sync/rom-subscriptions';
import {
  createCaseloadSubscriptions,
  createDiarySubscriptions,
  createOwnPatientSubscription,
  createPlansSubscription,
  EXERCISES_SUBSCRIPTION,
  STUDY_SETTINGS_SUBSCRIPTION,
} from '@/sync/subscriptions';

const createFamilySubscriptions = (user) => [
  STUDY_SETTINGS_SUBSCRIPTION,
  EXERCISES_SUBSCRIPTION,
  createOwnPatientSubscription(user.patientId),
  createPlansSubscription(user.patientId),
  createResourcesSubscription(user.role),
  createResourceViewSubscription(user.id),
  createMessagesSubscription(user.patientId),
  createOwnCursorsSubscription(user.id),
  createOpenConsultationsSubscription(user.id),
];

const createPatientSubscriptions = (user) => [
  ...createFamilySubscriptions(user),
  ...createDiarySubscriptions(user.patientId),
  createReadingsSubscription(user.patientId),
];

const createProviderSubscriptions = (user) => [
  STUDY_SETTINGS_SUBSCRIPTION,
  EXERCISES_SUBSCRIPTION,
  ...createCaseloadSubscriptions(user.id),
  createResourcesSubscription(user.role),
  createOwnCursorsSubscription(user.id),
  createOpenConsultationsSubscription(user.id),
];

const FACTORIES_BY_ROLE = {
  family: createFamilySubscriptions,
  patient: createPatientSubscriptions,
  provider: createProviderSubscriptions,
};

/** The subscriptions that stay open for as long as `user` is signed in. */
export const createAccountSubscriptions = (user) => FACTORIES_BY_ROLE[user.role](user);
