rules_version = '2';

// Whatever is not named here is closed to every client and reached only through an operation.
service cloud.firestore {
  match /databases/{database}/documents {
    function access() {
      return get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
    }

    // Only our own custom tokens carry an epoch, and ending a person's sessions raises theirs.
    function isMember() {
      return request.auth != null && access().status == 'active' && access().epoch == request.auth.token.epoch;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid && isMember();
    }

    function isStaff() {
      return isMember() && access().staff;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    // size() would count an emoji twice, where the forms and the server count it once.
    function isText(value, longest) {
      return value.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= longest;
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function thread(id) {
      return get(/databases/$(database)/documents/threads/$(id)).data;
    }

    match /listings/{id} {
      allow get: if true;
    }

    match /destinations/{id} {
      allow read: if true;
    }

    // Still readable once the session has ended, which is how an open app learns that it has.
    match /access/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /pulses/{uid} {
      allow get: if isUser(uid);
    }

    match /users/{uid} {
      function isProfile(user) {
        return isText(user.displayName, 60)
          && isText(user.pronouns, 30)
          && isText(user.noticesSeenAt, 24)
          && user.language in ['en', 'es', 'fr', 'de']
          && hasExactly(user.settings, resource.data.settings.keys())
          && user.settings.values().hasOnly([true, false]);
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['displayName', 'pronouns', 'language', 'settings', 'noticesSeenAt'])
        && isProfile(request.resource.data);

      match /savedStays/{listingId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid)
          && request.resource.data == { 'v': 1, 'savedAt': request.time }
          && exists(/databases/$(database)/documents/listings/$(listingId));
      }
    }

    match /drafts/{id} {
      // A request may evaluate 1,000 expressions and this runs six times, so it uses patterns, which cost fewest.
      function isTip(tip) {
        return tip.size() == 3
          && tip.title.matches('(?s).{0,60}')
          && tip.body.matches('(?s).{0,500}')
          && tip.category in ['nightlife', 'food', 'culture', 'safety', 'other'];
      }

      function areTips(tips, count) {
        return tips is list && count <= 6
          && (count < 1 || isTip(tips[0])) && (count < 2 || isTip(tips[1])) && (count < 3 || isTip(tips[2]))
          && (count < 4 || isTip(tips[3])) && (count < 5 || isTip(tips[4])) && (count < 6 || isTip(tips[5]));
      }

      // Rules have no loops. Splitting the joined list again shows that each item was one word of text.
      function areNames(names, most) {
        let joined = names.join(' ');
        return names == [] || (names.size() <= most && joined.split(' ') == names
          && joined.matches('([A-Za-z0-9][A-Za-z0-9_-]{0,39}( |$))+'));
      }

      function isPin(pin) {
        return pin == null || (pin.size() == 2 && math.abs(pin.lat) <= 90 && math.abs(pin.lng) <= 180);
      }

      function isDraft(d) {
        return d.size() == resource.data.draft.size()
          && d.kind in [null, 'entire', 'private_room', 'shared_room', 'hotel_room', 'villa', 'bnb']
          && d.style in [null, 'apartment', 'vacation_home', 'resort', 'gay_hotel', 'gay_friendly_hotel']
          && [d.lgbtqOwned, d.pinConfirmed, d.childrenWelcome, d.instantBook, d.holdAddress].hasOnly([true, false])
          && isText(d.title, 80) && isText(d.description, 4000) && isText(d.registrationNumber, 60)
          && isText(d.houseRules, 2000) && isText(d.accessNotes, 2000) && isText(d.arrivalNotes, 2000)
          && isText(d.address, 300) && isText(d.city, 120) && isPin(d.pin)
          && d.countryCode.matches('([A-Z]{2})?') && d.currency.matches('[A-Z]{3}')
          && isText(d.nightlyPrice, 30) && isText(d.cleaningFee, 30)
          && isText(d.taxPercent, 30) && isText(d.taxPerGuestNight, 30)
          && isWhole(d.maxGuests, 1, 30) && isWhole(d.bedrooms, 0, 50)
          && isWhole(d.beds, 1, 50) && isWhole(d.bathrooms, 0, 50)
          && isWhole(d.minNights, 1, 90) && isWhole(d.maxNights, 1, 90) && isWhole(d.noticeDays, 0, 14)
          && isWhole(d.checkInHour, 0, 23) && isWhole(d.checkOutHour, 0, 23) && isWhole(d.sameDayCutoff, 0, 23)
          && areNames(d.amenities, 31) && areNames(d.photos, 20) && areTips(d.tips, d.tips.size());
      }

      allow read: if isUser(resource.data.hostId);
      allow update: if isUser(resource.data.hostId) && changesOnly(['draft']) && isDraft(request.resource.data.draft);
    }

    match /hostListings/{id} {
      allow read: if isUser(resource.data.hostId);
    }

    match /bookings/{id} {
      allow read: if isUser(resource.data.guestId);
    }

    match /payments/{id} {
      allow read: if isUser(resource.data.guestId);
    }

    match /invoices/{id} {
      allow read: if isUser(resource.data.guestId);
    }

    match /pointsEntries/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /vouchers/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /notices/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /threads/{threadId} {
      // For the badge alone. A thread names both members, who may not know of each other until one has written.
      allow read: if isMember() && request.auth.uid in resource.data.unreadBy;

      match /messages/{id} {
        function isMessage(message) {
          return hasExactly(message, ['v', 'id', 'threadId', 'senderId', 'body', 'sentAt'])
            && message.v == 1 && message.id == id && message.threadId == threadId
            && id.matches('[A-Za-z0-9][A-Za-z0-9-]{0,39}')
            && message.sentAt == request.time
            && isText(message.body, 2000) && !message.body.matches('[\\s\\pZ\\p{Cc}\\p{Cf}]*');
        }

        // A block's maker meets it only where they made it, or it would show them a hidden host's other listings.
        function isStopped(uid, here) {
          let block = /databases/$(database)/documents/blocks/$(here.pairId);
          let places = here.hostHidden && here.memberIds[0] == uid ? [here.listingId] : ['named', here.listingId];
          return exists(block)
            && (get(block).data.blockedBy != [uid] || get(block).data.get(['madeAt', uid], places).hasAny(places));
        }

        function isOpenToStaff() {
          return thread(threadId).kind == 'support'
            || exists(/databases/$(database)/documents/staffThreads/$(threadId));
        }

        allow read: if isMember()
          && (request.auth.uid in thread(threadId).memberIds || (access().staff && isOpenToStaff()));
        allow create: if isUser(request.resource.data.senderId)
          && isMessage(request.resource.data)
          && request.auth.uid in thread(threadId).memberIds
          && !('erased' in thread(threadId).memberIds)
          && access().mutedUntil < request.time.toMillis()
          && !isStopped(request.auth.uid, thread(threadId));
      }
    }

    // The id is the thread's and the reader's, joined by an underscore.
    match /readMarks/{id} {
      function isMark(mark) {
        return hasExactly(mark, ['v', 'threadId', 'userId', 'readAt'])
          && mark.v == 1 && id == mark.threadId + '_' + mark.userId && mark.readAt == request.time;
      }

      allow get: if isMember() && request.auth.uid in thread(id.split('_')[0]).memberIds;
      allow create, update: if isUser(request.resource.data.userId)
        && isMark(request.resource.data)
        && request.auth.uid in thread(request.resource.data.threadId).memberIds;
    }

    match /tickets/{id} {
      allow read: if isStaff();
    }
  }
}
