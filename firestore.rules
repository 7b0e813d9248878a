rules_version = '2';

// A client writes only documents that it owns. Every path without a rule is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A couple's id is its two user ids joined by "_", so membership needs no document read.
    function isMember(coupleId) {
      return request.auth != null && request.auth.uid in coupleId.split('_');
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    // A backstop for domain/account/profile.ts. size() counts UTF-16 units, two per emoji, and
    // the device's year can differ from the server's by one.
    function isValidProfile(user) {
      return user.displayName is string
        && user.displayName.trim().size() > 0
        && user.displayName.size() <= 60
        && user.birthYear is int
        && user.birthYear >= request.time.year() - 101
        && user.birthYear <= request.time.year() - 17
        && user.gender in ['female', 'male', 'other', 'undisclosed'];
    }

    function isValidRevision(value) {
      return hasExactKeys(value, ['revision', 'resetRevision'])
        && isCount(value.revision)
        && isCount(value.resetRevision);
    }

    function isTraitScore(value) {
      return value is number && value >= 0 && value <= 100;
    }

    function isValidTraits(traits) {
      return traits.size() == 5
        && isTraitScore(traits.openness)
        && isTraitScore(traits.conscientiousness)
        && isTraitScore(traits.extraversion)
        && isTraitScore(traits.agreeableness)
        && isTraitScore(traits.stability);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      // The deletion marker stops a token that is still valid from restoring the profile.
      allow create: if isOwner(userId)
        && hasExactKeys(
          request.resource.data,
          ['id', 'email', 'displayName', 'birthYear', 'gender', 'createdAt'])
        && request.resource.data.id == userId
        && request.resource.data.email == request.auth.token.email
        && isCount(request.resource.data.createdAt)
        && isValidProfile(request.resource.data)
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));

      allow update: if isOwner(userId)
        && getChangedKeys().hasOnly(['displayName', 'birthYear', 'gender'])
        && isValidProfile(request.resource.data);

      allow update: if isOwner(userId)
        && getChangedKeys().hasOnly(['email'])
        && request.resource.data.email == request.auth.token.email;

      allow update: if isOwner(userId)
        && getChangedKeys().hasOnly(['situationRequestsRevision'])
        && isValidRevision(request.resource.data.situationRequestsRevision);

      match /personalityResults/latest {
        allow get, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && hasExactKeys(request.resource.data, ['userId', 'answers', 'traits', 'takenAt'])
          && request.resource.data.userId == userId
          && request.resource.data.answers.size() == 10
          && request.resource.data.answers.hasOnly([1, 2, 3, 4, 5])
          && isValidTraits(request.resource.data.traits)
          && isCount(request.resource.data.takenAt)
          && exists(/databases/$(database)/documents/users/$(userId));
      }

      match /situationRequests/{requestId} {
        allow read, delete: if isOwner(userId);

        // Saving must remove expiresAt, or the TTL policy would delete a saved suggestion.
        allow update: if isOwner(userId)
          && resource.data.status == 'succeeded'
          && getChangedKeys().hasOnly(['saved', 'expiresAt', 'revision'])
          && request.resource.data.saved == true
          && !('expiresAt' in request.resource.data)
          && isCount(request.resource.data.revision);
      }
    }

    match /usage/{userId} {
      allow get: if isOwner(userId);
    }

    match /deletedUsers/{userId} {
      allow get: if isOwner(userId);
    }

    // Not readable by the inviter: the status would reveal whether the address has an account.
    match /invites/{inviteId} {
      allow read: if request.auth != null
        && request.auth.token.email_verified == true
        && resource.data.toEmail == request.auth.token.email.lower()
        && resource.data.status == 'pending';
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /couples/{coupleId} {
      allow get: if isMember(coupleId);

      match /ruleProposals/{proposalId} {
        allow read: if isMember(coupleId);
      }

      match /quizRounds/{roundId} {
        allow read: if isMember(coupleId);
      }

      match /questionnaires/{questionnaireId} {
        allow read: if isMember(coupleId);
      }
    }
  }
}
