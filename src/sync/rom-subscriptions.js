import { romRecords } from '@/store/rom-slice';
import { createRecordsSubscription } from '@/sync/subscriptions';

export const createReadingsSubscription = (patientId) => createRecordsSubscription(romRecords, patientId);
