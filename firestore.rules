rules_version = '2';

// Whatever no rule allows is denied, collection-group queries included.
//
// The field checks mirror cloudSummarySchema in src/modules/sync/cloud-format.ts, and
// tests/emulator/rules-schema.test.ts fails when the two differ. Reading a missing field is an
// error, which denies the request, so every field is required. Firestore also denies a request
// after 1,000 expressions; the costliest valid test needs about 750.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token stays valid for up to an hour after its login is deleted.
      function isActiveOwner() {
        let userPath = /databases/$(database)/documents/users/$(userId);
        return isOwner() && !(exists(userPath) && 'deletedAt' in get(userPath).data);
      }

      // Only the server writes this document, the home of deletedAt and of any role or plan.
      allow get: if isOwner();

      // A test is never deleted here: its tombstone tells the other phones.
      match /tests/{testId} {
        function isValidWrite(test) {
          return test.id == testId
            && test.userId == userId
            && test.serverUpdatedAt == request.time
            && isValidTest(test)
            && (!test.deleted || isEmptyTombstone(test));
        }

        allow read: if isOwner();
        allow create: if isActiveOwner() && isValidWrite(request.resource.data);
        allow update: if isActiveOwner()
          && supersedesTest(request.resource.data, resource.data)
          && isValidWrite(request.resource.data);

        match /chunks/{chunkIndex} {
          allow read: if isOwner();
          allow create, update: if isActiveOwner()
            && isValidChunk(chunkIndex, request.resource.data);
          allow delete: if isActiveOwner()
            && getAfter(/databases/$(database)/documents/users/$(userId)/tests/$(testId)).data.deleted;
        }
      }
    }

    function supersedesTest(test, storedTest) {
      return test.updatedAt > storedTest.updatedAt
        || (test.updatedAt == storedTest.updatedAt && test.deleted);
    }

    function isEmptyTombstone(test) {
      return test.chunkCount == 0
        && [
          test.name, test.failureReason, test.carrierOrSsid, test.serverId, test.driveMode,
          test.speedResult, test.surveySummary, test.roomSummary
        ].hasOnly([null]);
    }

    function isValidChunk(chunkIndex, chunk) {
      return chunkIndex.matches('0|[1-9][0-9]{0,2}')
        && int(chunkIndex) < 400
        && chunk.keys().hasOnly(['events'])
        && chunk.events is string
        && chunk.events.size() <= 300000;
    }

    function isValidTest(test) {
      return test.keys().hasOnly([
          'schemaVersion', 'id', 'type', 'name', 'startedAt', 'endedAt', 'status', 'failureReason',
          'networkType', 'carrierOrSsid', 'serverId', 'driveMode', 'bytesUsed', 'cellularBytesUsed',
          'speedResult', 'surveySummary', 'roomSummary', 'userId', 'updatedAt', 'deleted',
          'chunkCount', 'serverUpdatedAt'
        ])
        && test.schemaVersion == 1
        && test.id.matches('[A-Za-z0-9_-]{1,64}')
        && test.type in ['speed', 'coverage', 'drive', 'room']
        && (test.name == null || isName(test.name))
        && test.startedAt is number
        && isNullableNumber(test.endedAt)
        && test.status in ['completed', 'cancelled', 'failed']
        && test.failureReason in [
          null, 'busy', 'refused', 'unknownHost', 'unreachable', 'timeout', 'protocolError',
          'serverError', 'connectionLost', 'noConnection', 'udpBlocked', 'userCancelled',
          'networkChanged', 'appBackgrounded'
        ]
        && test.networkType in ['wifi', 'cellular', 'other', 'none']
        && isNullableText(test.carrierOrSsid)
        && isNullableText(test.serverId)
        && test.driveMode in [null, 'quality', 'speed30', 'stream']
        && test.bytesUsed is number
        && test.cellularBytesUsed is number
        && (test.speedResult == null || isValidSpeedResult(test.speedResult))
        && (test.surveySummary == null || isValidSurveySummary(test.surveySummary))
        && (test.roomSummary == null || isValidRoomSummary(test.roomSummary))
        && test.updatedAt is number
        && test.deleted is bool
        && isIntegerInRange(test.chunkCount, 0, 400);
    }

    function isValidSpeedResult(result) {
      return result.keys().hasOnly([
          'mode', 'streamCount', 'durationS', 'direction', 'udpTargetMbps', 'downMbps', 'upMbps',
          'latencyMs', 'jitterMs', 'routerRttMs', 'download', 'upload', 'serverName', 'serverHost',
          'serverPort', 'isBuiltInServer'
        ])
        && result.mode in ['tcp', 'udp']
        && isIntegerInRange(result.streamCount, 1, 8)
        && isIntegerInRange(result.durationS, 5, 60)
        && result.direction in ['both', 'download', 'upload']
        && (result.udpTargetMbps == null || result.udpTargetMbps > 0)
        && isNullableNumber(result.downMbps)
        && isNullableNumber(result.upMbps)
        && isNullableNumber(result.latencyMs)
        && isNullableNumber(result.jitterMs)
        && isNullableNumber(result.routerRttMs)
        && (result.download == null || isValidTransferDetails(result.download))
        && (result.upload == null || isValidTransferDetails(result.upload))
        && isText(result.serverName)
        && isText(result.serverHost)
        && result.serverPort is number
        && result.isBuiltInServer is bool;
    }

    function isValidTransferDetails(details) {
      return details.keys().hasOnly([
          'limitedBy', 'loadedLatencyMs', 'loadedRouterRttMs', 'udpTargetMbps', 'udpLossRatio',
          'udpJitterMs', 'udpEarlyEndMs'
        ])
        && details.limitedBy in [null, 'device', 'udpTarget', 'rampUp']
        && isNullableNumber(details.loadedLatencyMs)
        && isNullableNumber(details.loadedRouterRttMs)
        && isNullableNumber(details.udpTargetMbps)
        && isNullableNumber(details.udpLossRatio)
        && isNullableNumber(details.udpJitterMs)
        && isNullableNumber(details.get('udpEarlyEndMs', null));
    }

    function isValidSurveySummary(summary) {
      return summary.keys().hasOnly([
          'activeDurationMs', 'distanceM', 'probeCount', 'lostProbeCount', 'gradeShares',
          'medianLatencyMs', 'p95LatencyMs', 'probeRegion', 'medianDownMbps', 'medianUpMbps',
          'isDownLowerBound', 'isUpLowerBound', 'serverName', 'stallCount', 'wasDataLimitReached'
        ])
        && summary.activeDurationMs is number
        && isNullableNumber(summary.distanceM)
        && summary.probeCount is number
        && summary.lostProbeCount is number
        && (summary.gradeShares == null || isValidGradeShares(summary.gradeShares))
        && isNullableNumber(summary.medianLatencyMs)
        && isNullableNumber(summary.p95LatencyMs)
        && isNullableText(summary.probeRegion)
        && isNullableNumber(summary.medianDownMbps)
        && isNullableNumber(summary.medianUpMbps)
        && summary.isDownLowerBound is bool
        && summary.isUpLowerBound is bool
        && isNullableText(summary.serverName)
        && isNullableNumber(summary.stallCount)
        && summary.wasDataLimitReached is bool;
    }

    function isValidGradeShares(shares) {
      return shares.keys().hasOnly(['good', 'fair', 'poor', 'none'])
        && shares.good is number
        && shares.fair is number
        && shares.poor is number
        && shares.none is number;
    }

    function isValidRoomSummary(summary) {
      return summary.keys().hasOnly([
          'spotName', 'bestGrade', 'bestLatencyMs', 'lastGrade', 'lastLatencyMs', 'worstGrade',
          'worstLatencyMs', 'medianRouterRttMs', 'wasWifiLost'
        ])
        && isName(summary.spotName)
        && isNullableGrade(summary.bestGrade)
        && isNullableNumber(summary.bestLatencyMs)
        && isNullableGrade(summary.lastGrade)
        && isNullableNumber(summary.lastLatencyMs)
        && isNullableGrade(summary.worstGrade)
        && isNullableNumber(summary.worstLatencyMs)
        && isNullableNumber(summary.medianRouterRttMs)
        && summary.wasWifiLost is bool;
    }

    // A name has up to 80 characters. size() counts UTF-16 code units, and an emoji has two.
    function isName(value) {
      return value is string && value.size() <= 160;
    }

    function isText(value) {
      return value is string && value.size() <= 300;
    }

    function isNullableText(value) {
      return value == null || isText(value);
    }

    function isNullableNumber(value) {
      return value is number || value == null;
    }

    function isNullableGrade(value) {
      return value in [null, 'good', 'fair', 'poor', 'none'];
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }
  }
}
