rules_version = '2';

// Only a document's owner writes it. The server writes every other document, and a path with no rule is denied.
// docs/data-model.md lists the writers and readers of each path.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getPatient(patientId) {
      return get(/databases/$(database)/documents/patients/$(patientId)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A new temporary password ends the sessions that began before it.
    function hasAccess(user) {
      let revokedAt = user.get('sessionsRevokedAt', null);

      return user.isActive && (revokedAt == null || request.auth.token.auth_time * 1000 >= revokedAt.toMillis());
    }

    // A claim outlives a revocation by up to an hour, so everything but the role is read from documents.
    function hasRole(roles) {
      return request.auth != null && request.auth.token.get('role', null) in roles && hasAccess(getCaller());
    }

    function isEnrolled() {
      return hasRole(['patient', 'family', 'provider']);
    }

    function isAdmin() {
      return hasRole(['provider']) && getCaller().isAdmin;
    }

    function isPatient(patient) {
      return hasRole(['patient']) && request.auth.uid == patient.userId;
    }

    function isFamilyMember(patient) {
      return hasRole(['family']) && request.auth.uid in patient.familyUserIds;
    }

    function isAssignedProvider(patient) {
      return hasRole(['provider']) && request.auth.uid in patient.providerUserIds;
    }

    function isMember(patient) {
      return isAssignedProvider(patient) || isPatient(patient) || isFamilyMember(patient);
    }

    function hasExactFields(data, names) {
      return data.keys().toSet() == names.toSet();
    }

    // The JavaScript SDK stores -0 as a float, which `is int` would refuse.
    function isIntegerBetween(value, min, max) {
      return (value is int || value == 0) && value >= min && value <= max;
    }

    // A phone's clock may be up to 5 minutes ahead.
    function isClientTime(value) {
      return value is timestamp && value <= request.time + duration.value(5, 'm');
    }

    match /users/{userId} {
      // Any account reads its own document, to learn that it is not enrolled or is deactivated.
      allow get: if isCaller(userId);
      allow read: if isAdmin();
    }

    match /patientSummaries/{patientId} {
      allow read: if isAssignedProvider(resource.data);
    }

    match /patients/{patientId} {
      allow read: if isAdmin() || isMember(resource.data);

      function canReadRecords() {
        let patient = getPatient(patientId);

        return isPatient(patient) || isAssignedProvider(patient);
      }

      // Records are diary entries, exercise logs and readings. A completed patient's earlier records still sync.
      function canWriteRecord(record, valueNames) {
        let patient = getPatient(patientId);

        return isPatient(patient)
          && hasExactFields(record, valueNames.concat(['utcOffsetMinutes', 'createdAt', 'updatedAt', 'syncedAt']))
          && isIntegerBetween(record.utcOffsetMinutes, -720, 840)
          && isClientTime(record.updatedAt)
          && record.createdAt <= record.updatedAt
          && record.syncedAt == request.time
          && (patient.status == 'active' || (patient.status == 'completed' && record.updatedAt < patient.statusChangedAt));
      }

      function isNewerRevision(record) {
        return record.createdAt == resource.data.createdAt && record.updatedAt > resource.data.updatedAt;
      }

      function isRecordForDate(record, date) {
        return date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && record.date == date;
      }

      // The instant at which the record's date began on the phone.
      function getDayStart(record) {
        let parts = record.date.split('-');

        return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]))
          - duration.value(int(record.utcOffsetMinutes), 'm');
      }

      match /plans/{planId} {
        allow read: if isMember(getPatient(patientId));
      }

      // Deadlines compare the record's own times, so that a record made offline syncs days later.
      match /diaryEntries/{date} {
        function canWriteEntry(entry) {
          let scores = entry.functionScores;

          return canWriteRecord(entry, ['date', 'pain', 'walkMinutes', 'steps', 'functionScores', 'functionTotal'])
            && isRecordForDate(entry, date)
            && entry.updatedAt < entry.createdAt + duration.value(48, 'h')
            && isIntegerBetween(entry.pain, 0, 10)
            && isIntegerBetween(entry.walkMinutes, 0, 600)
            && (entry.steps == null || isIntegerBetween(entry.steps, 0, 100000))
            && scores is list && scores.size() == 5 && scores.hasOnly([0, 1, 2, 3, 4])
            && entry.functionTotal == scores[0] + scores[1] + scores[2] + scores[3] + scores[4];
        }

        // An entry is for today or yesterday. The third day is for a form that stayed open past midnight.
        function isRecentDate(entry) {
          let dayStart = getDayStart(entry);

          return dayStart <= entry.updatedAt && entry.createdAt < dayStart + duration.value(3, 'd');
        }

        allow read: if canReadRecords();
        allow create: if canWriteEntry(request.resource.data) && isRecentDate(request.resource.data);
        allow update: if canWriteEntry(request.resource.data) && isNewerRevision(request.resource.data);
      }

      match /exerciseLogs/{date} {
        // Rules have no loops, so values are compared with a list, and the length of ids is bounded in total.
        function isItemIdList(itemIds) {
          return itemIds is list && itemIds.size() <= 60 && itemIds.join('').size() <= 60 * 128;
        }

        function isSetCountMap(setCounts) {
          return setCounts is map && isItemIdList(setCounts.keys()) && setCounts.values().hasOnly([
            0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25,
            26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50
          ]);
        }

        // A log stays open for as long as its date's entry can: 3 days to create it, and 2 to edit it.
        function canWriteLog(log) {
          return canWriteRecord(log, ['date', 'doneItemIds', 'setsDoneByItemId'])
            && isRecordForDate(log, date)
            && log.updatedAt < getDayStart(log) + duration.value(5, 'd')
            && isItemIdList(log.doneItemIds)
            && isSetCountMap(log.setsDoneByItemId);
        }

        allow read: if canReadRecords();
        allow create: if canWriteLog(request.resource.data)
          && getDayStart(request.resource.data) <= request.resource.data.updatedAt;
        allow update: if canWriteLog(request.resource.data) && isNewerRevision(request.resource.data);
      }

      match /romReadings/{readingId} {
        function canWriteReading(reading) {
          return canWriteRecord(reading, ['knee', 'motion', 'angleDeg', 'takenAt', 'discardedAt'])
            && reading.knee in ['left', 'right']
            && ((reading.motion == 'flexion' && isIntegerBetween(reading.angleDeg, 0, 150))
              || (reading.motion == 'extension' && isIntegerBetween(reading.angleDeg, -20, 20)))
            && isClientTime(reading.takenAt)
            && (reading.discardedAt == null || isClientTime(reading.discardedAt));
        }

        function isDiscard(reading) {
          return reading.discardedAt != null
            && reading.diff(resource.data).affectedKeys().hasOnly(['discardedAt', 'updatedAt', 'syncedAt']);
        }

        allow read: if canReadRecords();
        allow create: if canWriteReading(request.resource.data);
        allow update: if canWriteReading(request.resource.data)
          && isNewerRevision(request.resource.data)
          && isDiscard(request.resource.data);
      }

      match /recordRevisions/{revisionId} {
        allow read: if isAssignedProvider(getPatient(patientId));
      }

      match /messages/{messageId} {
        function isSentByCaller(message) {
          return message.senderId == request.auth.uid
            && message.senderName == getCaller().displayName
            && message.senderRole == getCaller().role
            && message.sentAt == request.time;
        }

        function isBody(body) {
          return body is string && body.trim().size() > 0 && body.size() <= 4000;
        }

        function isTextMessage(message) {
          return message.kind == 'text' && isBody(message.body) && message.mediaKey == null && message.durationSec == null;
        }

        function hasOwnMediaKey(message, extensions) {
          let parts = message.mediaKey.split('[.]');

          return parts[1] in extensions
            && message.mediaKey == ['patients', patientId, request.auth.uid, messageId].join('/') + '.' + parts[1];
        }

        function isMediaMessage(message) {
          let kind = message.kind;
          let seconds = message.durationSec;

          return (message.body == null || isBody(message.body))
            && ((kind == 'photo' && hasOwnMediaKey(message, ['jpg', 'png', 'gif']) && seconds == null)
              || (kind == 'voice' && hasOwnMediaKey(message, ['m4a']) && isIntegerBetween(seconds, 0, 120))
              || (kind == 'video' && hasOwnMediaKey(message, ['mp4', 'mov']) && isIntegerBetween(seconds, 0, 60)));
        }

        function isValidMessage(message) {
          return hasExactFields(message,
              ['senderId', 'senderName', 'senderRole', 'kind', 'body', 'mediaKey', 'durationSec', 'sentAt'])
            && isSentByCaller(message)
            && (isTextMessage(message) || isMediaMessage(message));
        }

        allow read: if isMember(getPatient(patientId));
        allow create: if isMember(getPatient(patientId))
          && getPatient(patientId).status == 'active'
          && isValidMessage(request.resource.data);
      }

      // A cursor needs no active patient, so that a read-only account's badges still clear.
      match /readCursors/{userId} {
        function canWriteCursor(cursor) {
          return isCaller(userId)
            && isMember(getPatient(patientId))
            && hasExactFields(cursor, ['userId', 'patientId', 'lastReadAt'])
            && cursor.userId == userId
            && cursor.patientId == patientId
            && isClientTime(cursor.lastReadAt);
        }

        allow read: if isMember(getPatient(patientId));
        allow create: if canWriteCursor(request.resource.data);
        allow update: if canWriteCursor(request.resource.data)
          && request.resource.data.lastReadAt >= resource.data.lastReadAt;
      }
    }

    match /{path=**}/readCursors/{userId} {
      allow list: if isEnrolled() && isCaller(resource.data.userId);
    }

    match /consultations/{consultationId} {
      function getConsultation() {
        return get(/databases/$(database)/documents/consultations/$(consultationId)).data;
      }

      function isCallMember(consultation) {
        return isEnrolled() && request.auth.uid in consultation.memberUserIds;
      }

      // Signalling is open for as long as Join is, so nothing is written after the server has deleted it.
      function canSignal() {
        let consultation = getConsultation();

        return isCallMember(consultation)
          && consultation.status == 'scheduled'
          && request.time >= consultation.startAt - duration.value(10, 'm')
          && request.time < consultation.endAt + duration.value(30, 'm');
      }

      function isSessionId(value) {
        return value is string && value.matches('[0-9a-f-]{36}');
      }

      allow read: if isCallMember(resource.data);

      match /participants/{userId} {
        function isValidPresence(presence) {
          return hasExactFields(presence, ['sessionId', 'isMuted', 'updatedAt'])
            && (presence.sessionId == null || isSessionId(presence.sessionId))
            && presence.isMuted is bool
            && presence.updatedAt == request.time;
        }

        allow read: if isCallMember(getConsultation());
        allow create, update: if isCaller(userId) && canSignal() && isValidPresence(request.resource.data);
      }

      match /signalingMessages/{messageId} {
        function isValidSignal(message) {
          return hasExactFields(message,
              ['senderId', 'senderSessionId', 'recipientId', 'recipientSessionId', 'sequenceNumber', 'payload'])
            && message.recipientId in getConsultation().memberUserIds
            && isSessionId(message.senderSessionId)
            && isSessionId(message.recipientSessionId)
            && message.sequenceNumber is int
            && message.payload is string && message.payload.size() <= 32000;
        }

        allow read: if isCallMember(getConsultation()) && isCaller(resource.data.recipientId);
        allow create: if canSignal() && isCaller(request.resource.data.senderId) && isValidSignal(request.resource.data);
      }
    }

    match /exercises/{exerciseId} {
      allow read: if isEnrolled();
    }

    match /planTemplates/{templateId} {
      allow read: if isEnrolled();
    }

    match /settings/study {
      allow get: if isEnrolled();
    }

    match /resources/{resourceId} {
      function isPublishedFor(role, audience) {
        return hasRole([role]) && resource.data.isPublished == true && resource.data.audience in [audience, 'both'];
      }

      allow read: if hasRole(['provider']) || isPublishedFor('patient', 'patients') || isPublishedFor('family', 'family');
    }

    match /resourceViews/{userId} {
      function canWriteView(view) {
        return isCaller(userId) && isEnrolled() && hasExactFields(view, ['lastSeenAt']) && isClientTime(view.lastSeenAt);
      }

      allow get: if isCaller(userId) && isEnrolled();
      allow create: if canWriteView(request.resource.data);
      allow update: if canWriteView(request.resource.data) && request.resource.data.lastSeenAt >= resource.data.lastSeenAt;
    }

    match /auditEvents/{eventId} {
      allow read: if isAdmin();
    }
  }
}
