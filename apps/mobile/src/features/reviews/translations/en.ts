export const en = {
  title: 'Session',
  checkedIn: 'Checked in',
  photoOf: 'Photo of {{name}}',
  empty: { title: 'No check-ins yet', message: 'Photos appear here as students check in.' },
  flags: {
    clock_skew: {
      label: 'Wrong clock',
      explanation: 'The phone’s clock was more than 2 minutes off. The time shown is corrected.',
    },
    late_upload: {
      label: 'Late upload',
      explanation: 'Uploaded {{receivedAt}}, after the session closed, so its time comes from the phone.',
    },
    shared_device: {
      label: 'Shared phone',
      explanation: 'Another account checked in to this session from the same phone.',
    },
    duplicate_photo: {
      label: 'Reused photo',
      explanation: 'An earlier check-in has exactly the same photo.',
    },
    unreadable_photo: { label: 'Unreadable photo', explanation: 'The photo’s file is damaged.' },
  },
  views: { class: 'Class list', photos: 'Photos' },
  classList: {
    missing: 'Missing',
    excused: 'Excused',
    attending: 'Checked in',
    excuse: 'Excuse',
    excuseStudent: 'Excuse {{name}}',
    noAccount: 'No linked account',
    emptyTitle: 'Nobody is enrolled',
    emptyMessage: 'The course has no students on this date.',
  },
  decision: {
    rejected: 'Rejected by {{name}}',
    restored: 'Rejection undone by {{name}}',
    approved: 'Approved by {{name}}',
    declined: 'Declined by {{name}}',
    deletedAccount: 'a deleted account',
  },
  rejection: {
    undo: 'Undo rejection',
    undone: 'Rejection undone',
    action: 'Reject',
    title: 'Reject check-in',
    reason: 'Reason',
    reasonHint: 'The student sees this, and can check in again while the session is open.',
    done: 'Check-in rejected',
  },
};
