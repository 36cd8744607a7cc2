rules_version = '2';

// Whatever is not allowed here is denied. That covers the collections that only functions use:
// rateLimits, codes, mailCounts and closedAccounts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted account's token stays valid for up to an hour.
    function isOpenAccount(uid) {
      return isUser(uid) && !exists(/databases/$(database)/documents/closedAccounts/$(uid));
    }

    function isVerified(uid) {
      return isOpenAccount(uid) && request.auth.token.get('email_verified', false) == true;
    }

    function isModerator() {
      return request.auth != null && request.auth.token.get('moderator', false) == true;
    }

    function canRead(post) {
      return isModerator() || post.status == 'visible' || isUser(post.authorId);
    }

    function postAt(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Not blank, and free of control characters and of marks that reverse the text.
    function isPrintable(text) {
      return text.matches('(?s).*[^\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}].*')
        && text.matches('([\\t\\n]|[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}])*');
    }

    // Lengths are patterns because those count code points, and size() does not.
    function isNickname(text) {
      return text.matches('[^\\s\\p{Z}][^\\t\\n]{0,18}[^\\s\\p{Z}]') && isPrintable(text);
    }

    function isCommentBody(text) {
      return text.matches('(?s).{1,500}') && isPrintable(text);
    }

    // The owner writes the nickname alone, so a role or a paid feature can come only from the server.
    match /users/{uid} {
      allow get: if isUser(uid);
      allow create: if isOpenAccount(uid)
        && hasExactly(['nickname'])
        && isNickname(request.resource.data.nickname);
      allow update: if isOpenAccount(uid)
        && changesOnly(['nickname'])
        && isNickname(request.resource.data.nickname);
    }

    // Functions create, count and hide posts.
    match /posts/{postId} {
      allow read: if canRead(resource.data);
      allow delete: if isOpenAccount(resource.data.authorId);

      match /comments/{commentId} {
        function isInOwnName(comment) {
          return isVerified(comment.authorId)
            && comment.authorNick
              == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.nickname;
        }

        // The same batch must move the author's limit on, naming this one comment.
        function isWithinLimit() {
          let limit = getAfter(/databases/$(database)/documents/commentLimits/$(request.auth.uid)).data;
          return limit.at == request.time && limit.postId == postId && limit.commentId == commentId;
        }

        allow read: if exists(/databases/$(database)/documents/posts/$(postId))
          && canRead(postAt(postId));
        allow create: if hasExactly(['postId', 'authorId', 'authorNick', 'body', 'createdAt'])
          && isInOwnName(request.resource.data)
          && request.resource.data.postId == postId
          && request.resource.data.createdAt == request.time
          && isCommentBody(request.resource.data.body)
          && postAt(postId).status == 'visible'
          && isWithinLimit();
        allow delete: if isOpenAccount(resource.data.authorId);
      }
    }

    // Never deletable, or deleting it would reset the limit.
    match /commentLimits/{uid} {
      function isStamp(limit) {
        return hasExactly(['at', 'postId', 'commentId'])
          && limit.at == request.time
          && limit.postId.matches('[\\w-]{1,36}')
          && limit.commentId.matches('[\\w-]{1,36}');
      }

      allow get: if isUser(uid);
      allow create: if isVerified(uid) && isStamp(request.resource.data);
      allow update: if isVerified(uid)
        && isStamp(request.resource.data)
        && request.time >= resource.data.at + duration.value(10, 's');
    }

    // Nobody reads reports. Sending one again is allowed, and changes nothing.
    match /reports/{reportId} {
      function isOwnReport(report) {
        return isVerified(report.reporterId)
          && reportId == report.postId + '_' + report.reporterId
          && postAt(report.postId).status == 'visible'
          && postAt(report.postId).authorId != report.reporterId;
      }

      allow create: if hasExactly(['postId', 'reporterId']) && isOwnReport(request.resource.data);
      allow update: if changesOnly([]) && isOwnReport(resource.data);
    }
  }
}
