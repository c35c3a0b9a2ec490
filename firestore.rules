rules_version = '2';

// Access is denied unless allowed here. Only a document's owner can write it, and only the fields
// listed for it. Plans, roles and whatever one user does to another's data are written by the
// server. A `get` on a missing document is allowed to its would-be owner, because a client reads
// each document in a transaction before writing it.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return isSignedIn() && request.auth.uid in userIds;
    }

    function getCompanyId(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data.companyId;
    }

    function getMemberPath(companyId) {
      return /databases/$(database)/documents/companies/$(companyId)/members/$(request.auth.uid);
    }

    function isMember(companyId) {
      return isSignedIn() && exists(getMemberPath(companyId));
    }

    function isAdmin(companyId) {
      return isMember(companyId) && get(getMemberPath(companyId)).data.admin == true;
    }

    function isPro(companyId) {
      let company = get(/databases/$(database)/documents/companies/$(companyId)).data;
      let expiresAt = company.get('planExpiresAt', null);
      return company.plan == 'pro' && (expiresAt == null || expiresAt > request.time);
    }

    // A tombstone keeps its content so that its owner can undo the deletion.
    function isUndeleted() {
      return resource.data.deleted == false;
    }

    // Writes

    function isMissing() {
      return isSignedIn() && resource == null;
    }

    function getWrittenFields() {
      return resource == null
        ? request.resource.data.keys().toSet()
        : request.resource.data.diff(resource.data).affectedKeys();
    }

    // `createFields` can be set by a create and never changed.
    function writesOnly(createFields, fields) {
      let data = request.resource.data;
      let updateFields = fields.concat(['stamps', 'deleted', 'formatVersion']);
      return getWrittenFields().hasOnly(
          resource == null ? updateFields.concat(createFields) : updateFields)
        && data.stamps is map && data.stamps.size() <= 40
        && data.deleted is bool
        && data.formatVersion is int;
    }

    function namesCallerAsOwner(companyField) {
      return isUser(request.resource.data.ownerId)
        && request.resource.data[companyField] == getCompanyId(request.auth.uid);
    }

    function isPresent(field) {
      return request.resource.data[field] != null;
    }

    // Values. Each function takes a field name, and passes when that field is absent.

    function getField(field, fallback) {
      return request.resource.data.get(field, fallback);
    }

    function isText(field, maxLength) {
      let value = getField(field, null);
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isName(field) {
      return isText(field, 200);
    }

    function isList(field, maxSize) {
      let value = getField(field, []);
      return value is list && value.size() <= maxSize;
    }

    function isOneOf(field, values) {
      return getField(field, values[0]) in values;
    }

    function isBool(field) {
      return getField(field, false) is bool;
    }

    function isNumber(field) {
      return getField(field, 0) is number;
    }

    function isInstant(field) {
      return getField(field, request.time) is timestamp;
    }

    function matchesPattern(field, pattern) {
      let value = getField(field, null);
      return value == null || (value is string && value.matches(pattern));
    }

    function isAmount(field) {
      return matchesPattern(field, '[0-9]{1,8}([.][0-9]{1,2})?');
    }

    function isDecimal(field) {
      return matchesPattern(field, '[0-9]{1,9}([.][0-9]{1,4})?');
    }

    function isTaxRate(field) {
      return matchesPattern(field, '[12]?[0-9]([.][0-9]{1,3})?|30([.]0{1,3})?');
    }

    function isCalendarDate(field) {
      return matchesPattern(field, '[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isFile(field) {
      let file = getField(field, null);
      return file == null || (file is map
        && file.keys().hasOnly(['id', 'storageKey', 'name', 'mimeType', 'sizeBytes'])
        && file.id is string
        && (file.storageKey == null || file.storageKey is string)
        && file.name is string && file.name.size() <= 200
        && file.sizeBytes is int
        && file.sizeBytes <= (file.mimeType.matches('video/.*') ? 100 : 25) * 1024 * 1024);
    }

    // Accounts

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && writesOnly([], ['name']) && isName('name')
        && !request.resource.data.deleted;

      match /state/{key} {
        allow read: if isUser(userId);
        // The token of a deleted account stays valid for a while, and must leave nothing behind.
        allow create, update: if isUser(userId) && writesOnly([], ['value'])
          && (resource != null || exists(/databases/$(database)/documents/users/$(userId)));
      }

      match /invitations/{invitationId} {
        allow read: if isUser(userId);
      }
    }

    match /companies/{companyId} {
      allow get: if isMember(companyId);
      allow update: if isUser(resource.data.ownerId)
        && writesOnly([], ['name', 'logo', 'brandColor', 'taxRatePct', 'termsText', 'phone',
          'email', 'website', 'address', 'licenseNumber'])
        && !request.resource.data.deleted
        && isName('name') && isFile('logo') && matchesPattern('brandColor', '#[0-9A-Fa-f]{6}')
        && isTaxRate('taxRatePct') && isText('termsText', 50000)
        && isName('phone') && isName('email') && isName('website') && isName('address')
        && isName('licenseNumber');

      match /members/{userId} {
        allow read: if isMember(companyId);
      }

      match /usage/{month} {
        allow read: if isMember(companyId);
      }
    }

    // Library

    function canReadLibraryItem() {
      return isUser(resource.data.ownerId) || isMember(resource.data.companyId);
    }

    function canWriteLibraryItem(fields) {
      return (resource == null ? namesCallerAsOwner('companyId') : isUser(resource.data.ownerId))
        && writesOnly(['ownerId', 'companyId'], fields.concat(['updatedAt']))
        && isInstant('updatedAt');
    }

    match /products/{productId} {
      allow get: if isMissing();
      allow read: if isUser(resource.data.ownerId) || (resource.data.shared == true
        && isMember(resource.data.companyId) && isPro(resource.data.companyId));
      allow create, update: if canWriteLibraryItem(['name', 'sku', 'unit', 'unitPrice'])
        && isName('name') && isName('sku') && isName('unit') && isAmount('unitPrice');
    }

    match /tradeModules/{moduleId} {
      allow get: if isMissing();
      allow read: if canReadLibraryItem();
      allow create, update: if canWriteLibraryItem(['name', 'items'])
        && isName('name') && isList('items', 1000);
    }

    match /presets/{presetId} {
      allow get: if isMissing();
      allow read: if canReadLibraryItem();
      allow create, update:
        if canWriteLibraryItem(['name', 'groupName', 'description', 'projectType', 'sections'])
        && isName('name') && isName('groupName') && isText('description', 5000)
        && isName('projectType') && isList('sections', 1000);
    }

    match /keywordRules/{ruleId} {
      allow get: if isMissing();
      allow read: if canReadLibraryItem();
      allow create, update: if canWriteLibraryItem(['keyword', 'kind', 'text'])
        && isText('keyword', 5000) && isOneOf('kind', ['note', 'exclusion'])
        && isText('text', 5000);
    }

    match /standardInfo/{infoId} {
      allow get: if isMissing();
      allow read: if canReadLibraryItem();
      allow create, update: if canWriteLibraryItem(['title', 'body', 'enabled', 'sort'])
        && isName('title') && isText('body', 50000) && isBool('enabled') && isNumber('sort');
    }

    match /customPages/{pageId} {
      allow get: if isMissing();
      allow read: if canReadLibraryItem();
      allow create, update: if canWriteLibraryItem(['kind', 'title', 'body', 'file'])
        && isOneOf('kind', ['cover', 'intro', 'upload'])
        && isName('title') && isText('body', 50000) && isFile('file');
    }

    // Opportunities

    function getOpportunity(opportunityId) {
      return get(/databases/$(database)/documents/opportunities/$(opportunityId)).data;
    }

    match /opportunities/{opportunityId} {
      function isOpportunityOwner() {
        return isSignedIn() && isUser(getOpportunity(opportunityId).ownerId);
      }

      function isNamedOnOpportunity(field) {
        return isSignedIn() && isUser(getOpportunity(opportunityId).get(field, null));
      }

      function isGranted(permission) {
        let grantPath = /databases/$(database)/documents/opportunities/$(opportunityId)/grants/$(request.auth.uid);
        return isSignedIn() && !getOpportunity(opportunityId).deleted
          && exists(grantPath) && permission in get(grantPath).data.perms;
      }

      function isValidOpportunity() {
        return writesOnly(['ownerId', 'ownerCompanyId', 'createdBy', 'createdAt'],
            ['clientName', 'address', 'projectTypes', 'searchTokens', 'stage', 'stageHistory',
              'updatedAt'])
          && isPresent('clientName') && isName('clientName')
          && isName('address') && isList('projectTypes', 20) && isList('searchTokens', 500)
          && isList('stageHistory', 1000) && isInstant('createdAt') && isInstant('updatedAt');
      }

      // An open offer ends only on the server, which also sets `declined` and the first `sent`.
      function isValidStageUpdate() {
        let stage = request.resource.data.stage;
        return resource.data.stage == 'offered'
          ? stage == 'offered' && !request.resource.data.deleted
          : stage in [resource.data.stage, 'new', 'in_progress', 'won', 'lost']
            || (stage == 'sent' && 'firstSentAt' in resource.data);
      }

      allow get: if isMissing();
      allow read: if isUser(resource.data.ownerId)
        || isUser(resource.data.referrerId)
        || isUser(resource.data.offeredTo)
        || isAmong(resource.data.assigneeIds)
        || isAdmin(resource.data.ownerCompanyId);
      allow create: if namesCallerAsOwner('ownerCompanyId')
        && isUser(request.resource.data.createdBy)
        && request.resource.data.stage in ['new', 'in_progress', 'won', 'lost']
        && isValidOpportunity();
      allow update: if isUser(resource.data.ownerId) && isValidStageUpdate()
        && isValidOpportunity();

      match /private/details {
        allow get: if isOpportunityOwner();
        allow create, update: if isOpportunityOwner()
          && writesOnly([], ['clientEmail', 'clientPhone', 'notes'])
          && isName('clientEmail') && isName('clientPhone') && isText('notes', 5000);
      }

      match /private/offer {
        allow get: if isNamedOnOpportunity('referrerId') || isNamedOnOpportunity('offeredTo');
      }

      match /grants/{userId} {
        allow get: if isUser(userId);
      }

      match /attachments/{attachmentId} {
        function isSharedWithCaller() {
          return isNamedOnOpportunity('offeredTo')
            || (resource.data.kind in ['photo', 'video'] && isGranted('photos'))
            || (resource.data.kind in ['plan', 'design', 'other'] && isGranted('files'));
        }

        allow read: if isOpportunityOwner() || (isUndeleted() && isSharedWithCaller());
        allow create, update: if isOpportunityOwner()
          && writesOnly(['uploadedBy', 'createdAt'], ['kind', 'file'])
          && (resource != null || isUser(request.resource.data.uploadedBy))
          && isOneOf('kind', ['photo', 'video', 'plan', 'design', 'other'])
          && isFile('file') && isInstant('createdAt');
      }
    }

    // Proposals

    match /proposals/{proposalId} {
      function getProposal() {
        return get(/databases/$(database)/documents/proposals/$(proposalId)).data;
      }

      function getAssignment() {
        return get(/databases/$(database)/documents/proposals/$(proposalId)/assignments/$(request.auth.uid)).data;
      }

      function isProposalOwner() {
        return isSignedIn() && isUser(getProposal().ownerId);
      }

      function isLiveAssignee() {
        return isSignedIn() && isAmong(getProposal().get('assigneeIds', []))
          && !getProposal().deleted && getAssignment().status != 'revoked';
      }

      function canRead(permission) {
        return isProposalOwner()
          || (isUndeleted() && isLiveAssignee() && permission in getAssignment().perms);
      }

      function canWrite(fields) {
        return isProposalOwner() && writesOnly([], fields);
      }

      function isValidProposal() {
        return writesOnly(['ownerId', 'companyId', 'opportunityId', 'createdAt'],
            ['title', 'number', 'pricingMethod', 'pageOrder', 'hiddenPages', 'photoIds',
              'coverPhotoId', 'validUntil', 'startDate', 'duration', 'editedVersion', 'updatedAt'])
          && isName('title') && isName('number')
          && isOneOf('pricingMethod', ['lump_sum', 'per_product', 'per_section', 'ballpark', 'none'])
          && isList('pageOrder', 200) && isList('hiddenPages', 200) && isList('photoIds', 200)
          && isName('coverPhotoId') && isCalendarDate('validUntil') && isCalendarDate('startDate')
          && isName('duration') && isInstant('createdAt') && isInstant('updatedAt')
          && (getField('editedVersion', null) == null || isNumber('editedVersion'));
      }

      function canAddProposalTo(opportunity) {
        return isUser(opportunity.ownerId) && opportunity.stage != 'offered';
      }

      allow get: if isMissing();
      allow read: if isUser(resource.data.ownerId) || isAmong(resource.data.assigneeIds);
      allow create: if namesCallerAsOwner('companyId')
        && canAddProposalTo(getOpportunity(request.resource.data.opportunityId))
        && isValidProposal();
      allow update: if isUser(resource.data.ownerId) && isValidProposal();

      match /groups/{groupId} {
        allow read: if canRead('scope');
        allow create, update: if canWrite(['name', 'projectType', 'sort', 'room'])
          && isName('name') && isName('projectType') && isNumber('sort')
          && (getField('room', null) == null || request.resource.data.room is map);
      }

      match /sections/{sectionId} {
        allow read: if canRead('scope');
        allow create, update: if canWrite(['groupId', 'tradeModuleId', 'name', 'sort'])
          && isName('groupId') && isName('tradeModuleId') && isName('name') && isNumber('sort');
      }

      match /lines/{lineId} {
        allow read: if canRead('scope');
        allow create, update: if canWrite(['sectionId', 'itemId', 'optionId', 'itemLabel',
            'optionLabel', 'quantity', 'unit', 'measure', 'hasWaste', 'isQuantityTyped',
            'productId', 'productName', 'freeText', 'supply', 'text', 'sort'])
          && isName('sectionId') && isName('itemId') && isName('optionId')
          && isName('itemLabel') && isName('optionLabel') && isDecimal('quantity')
          && isName('unit') && isName('measure') && isBool('hasWaste') && isBool('isQuantityTyped')
          && isName('productId') && isName('productName') && isText('freeText', 5000)
          && isOneOf('supply', [null, 'owner', 'others']) && isText('text', 6000)
          && isNumber('sort');
      }

      match /clauses/{ruleId} {
        allow read: if canRead('scope');
        allow create, update:
          if canWrite(['sectionId', 'kind', 'text', 'keyword', 'matchedWord', 'removed'])
          && isName('sectionId') && isOneOf('kind', ['note', 'exclusion']) && isText('text', 5000)
          && isText('keyword', 5000) && isText('matchedWord', 5000) && isBool('removed');
      }

      match /prices/{priceId} {
        allow read: if canRead('pricing');
        allow create, update: if priceId == 'proposal'
          ? canWrite(['lumpSum', 'ballparkLow', 'ballparkHigh', 'taxRatePct', 'companyTaxRatePct',
              'payments'])
            && isAmount('lumpSum') && isAmount('ballparkLow') && isAmount('ballparkHigh')
            && isTaxRate('taxRatePct') && isTaxRate('companyTaxRatePct') && isList('payments', 50)
          : canWrite(['kind', 'amount', 'isTyped', 'basis', 'title', 'description', 'sort'])
            && isOneOf('kind', ['group', 'section', 'allowance', 'upgrade']) && isAmount('amount')
            && isBool('isTyped') && isOneOf('basis', ['flat', 'unit'])
            && isName('title') && isText('description', 5000) && isNumber('sort');
      }

      match /costs/{costId} {
        allow read: if isProposalOwner();
        allow create, update:
          if canWrite(['kind', 'markupPct', 'unitPrice', 'amount', 'label', 'sectionIds'])
          && isOneOf('kind', ['line', 'bid']) && isDecimal('markupPct') && isAmount('unitPrice')
          && isAmount('amount') && isName('label') && isList('sectionIds', 1000);
      }

      match /versions/{version} {
        allow read: if isProposalOwner();
      }

      match /assignments/{assigneeId} {
        allow read: if isProposalOwner();
        allow get: if isUser(assigneeId);
      }

      match /messages/{messageId} {
        function isInThread(thread) {
          return isLiveAssignee() && getAssignment().thread == thread;
        }

        allow get: if isMissing() && isLiveAssignee();
        allow read: if isProposalOwner() || isInThread(resource.data.thread);
        allow create: if isUser(request.resource.data.authorId)
          && (isProposalOwner() || isInThread(request.resource.data.thread))
          && isPro(getCompanyId(getProposal().ownerId))
          && writesOnly(['authorId', 'authorName', 'thread', 'body', 'attachment', 'createdAt'], [])
          && isPresent('authorName') && isPresent('thread') && isPresent('body')
          && isName('authorName') && isName('thread') && isText('body', 5000)
          && isFile('attachment') && request.resource.data.createdAt == request.time;
      }
    }
  }
}
