rules_version = '2';

// Whatever no rule allows is denied, collection-group queries included. Reading a missing field is
// an error, which denies the request. The app validates what is inside `content`.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // Only the server writes this document, which holds deletedAt and any role or plan.
      allow get: if isOwner();

      // A record is never deleted here, because other phones need its tombstone.
      match /{collectionName}/{recordId} {
        function canRead() {
          return isOwner() && collectionName in ['tests', 'sites'];
        }

        // An ID token stays valid for up to an hour after its login is deleted.
        function canWrite() {
          let userPath = /databases/$(database)/documents/users/$(userId);
          return canRead() && !(exists(userPath) && 'deletedAt' in get(userPath).data);
        }

        function getRecordPath() {
          return /databases/$(database)/documents/users/$(userId)/$(collectionName)/$(recordId);
        }

        function isValidRecord(record) {
          return record.id == recordId
            && record.userId == userId
            && isValidEnvelope(record)
            && ((collectionName == 'tests' && isValidTest(record))
              || (collectionName == 'sites' && hasOnlyEnvelopeAnd(record, [])));
        }

        allow read: if canRead();
        allow create: if canWrite() && isValidRecord(request.resource.data);
        allow update: if canWrite()
          && isValidRecord(request.resource.data)
          && supersedesRecord(request.resource.data, resource.data);

        match /chunks/{chunkIndex} {
          allow read: if canRead();
          allow create, update: if canWrite()
            && isValidChunk(chunkIndex, request.resource.data)
            && (resource == null || !isDowngrade(resource.data))
            && (!exists(getRecordPath()) || !isDowngrade(get(getRecordPath()).data));
          allow delete: if canWrite() && getAfter(getRecordPath()).data.deleted;
        }
      }
    }

    // A format 1 chunk has no schemaVersion.
    function isDowngrade(storedData) {
      return request.resource.data.schemaVersion < storedData.get('schemaVersion', 1);
    }

    function supersedesRecord(record, storedRecord) {
      return !isDowngrade(storedRecord)
        && (record.updatedAt > storedRecord.updatedAt
          || (record.updatedAt == storedRecord.updatedAt && record.deleted));
    }

    function isValidEnvelope(record) {
      return isWritableVersion(record.schemaVersion)
        && record.id.matches('[A-Za-z0-9_-]{1,64}')
        && record.updatedAt is number
        && record.serverUpdatedAt == request.time
        && record.deleted is bool
        && isIntegerInRange(record.chunkCount, 0, record.deleted ? 0 : 400)
        && isText(record.content, record.deleted ? 300 : 50000);
    }

    function hasOnlyEnvelopeAnd(record, fieldNames) {
      return record.keys().removeAll(fieldNames).hasOnly([
        'schemaVersion', 'id', 'userId', 'updatedAt', 'serverUpdatedAt', 'deleted', 'chunkCount',
        'content'
      ]);
    }

    function isValidChunk(chunkIndex, chunk) {
      return chunkIndex.matches('0|[1-9][0-9]{0,2}')
        && int(chunkIndex) < 400
        && chunk.keys().hasOnly(['schemaVersion', 'content'])
        && isWritableVersion(chunk.schemaVersion)
        && isText(chunk.content, 300000);
    }

    // `type` is any identifier, so that a new test type needs no rule. A name has up to 80
    // characters; size() counts UTF-16 code units, and an emoji has two.
    function isValidTest(test) {
      let name = test.get('name', null);
      let endedAt = test.get('endedAt', null);
      let carrierOrSsid = test.get('carrierOrSsid', null);
      let serverId = test.get('serverId', null);
      let driveMode = test.get('driveMode', null);
      return hasOnlyEnvelopeAnd(test, [
          'type', 'name', 'startedAt', 'endedAt', 'status', 'networkType', 'carrierOrSsid',
          'serverId', 'driveMode', 'bytesUsed'
        ])
        && test.type.matches('[a-z][A-Za-z0-9]{0,31}')
        && (name == null || isText(name, 160))
        && test.startedAt is number
        && (endedAt == null || endedAt is number)
        && test.status in ['completed', 'cancelled', 'failed']
        && test.networkType in ['wifi', 'cellular', 'other', 'none']
        && (carrierOrSsid == null || isText(carrierOrSsid, 300))
        && (serverId == null || isText(serverId, 300))
        && driveMode in [null, 'quality', 'speed30', 'stream']
        && test.bytesUsed is number
        && (!test.deleted || [name, carrierOrSsid, serverId, driveMode].hasOnly([null]));
    }

    // Format 1 is read-only, so version 1.0.0 of the app cannot write.
    function isWritableVersion(schemaVersion) {
      return schemaVersion is int && schemaVersion >= 2;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }
  }
}
