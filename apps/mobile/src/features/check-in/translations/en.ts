export const en = {
  steps: { location: 'Location', photo: 'Photo', upload: 'Upload' },
  stepProgress: 'Step {{step}} of 3',
  requestExcuse: 'Can’t check in? Request an excuse',
  tryAgain: 'Try again',
  openCamera: 'Open camera',
  fromCentre: 'from the centre · accuracy ±{{accuracy}}',
  locationPurpose: 'Your location shows that you are in the attendance area.',
  locating: {
    title: 'Finding your location',
    message: 'Waiting up to {{seconds}} s for an accurate position.',
    keepingPhoto: 'Your photo is kept while your position is checked again ({{seconds}} s).',
  },
  inaccurate: {
    title: 'Location too inaccurate, move to open sky',
    message: 'Checking in needs an accuracy of {{limit}} or better. Standing by a window often helps.',
  },
  outside: {
    title: 'You’re outside the area',
    message: 'You are {{distance}} from {{area}}. Move within {{radius}} to check in.',
  },
  mocked: { title: 'Mock location detected', message: 'Turn off your mock location app, then try again.' },
  inside: { title: 'You’re inside the {{radius}} area', message: 'Opening the camera…' },
  cameraCancelled: {
    title: 'A photo is still needed',
    message: 'You’re inside the {{radius}} area. Take a photo of yourself to finish.',
  },
  cameraDenied: {
    title: 'Allow camera access',
    message: 'A live photo shows that you are here. Allow the camera for this app in Settings.',
  },
  cameraUnavailable: {
    title: 'The camera didn’t open',
    message: 'Close other apps that use the camera, then try again.',
  },
  preview: {
    photo: 'Your photo',
    hint: 'Make sure that your face is clearly visible.',
    distance: '{{distance}} from the centre',
    submit: 'Submit check-in',
    retake: 'Retake',
  },
  uploading: {
    title: 'Uploading',
    message: 'Your check-in is saved on this phone, so you can leave this screen.',
  },
  accepted: {
    title: 'You’re checked in',
    message: '{{area}} at {{time}}, {{distance}} from the centre.',
    toast: 'Checked in at {{area}}',
  },
  waiting: { toast: 'Saved. It uploads when you’re online.' },
  alreadyCheckedIn: { title: 'Already checked in', message: 'You checked in to this session at {{time}}.' },
  closed: { title: 'This session has closed', message: 'Check-in was open {{window}}.' },
  upcoming: { title: 'This session isn’t open yet', message: 'Check-in is open {{window}} on {{date}}.' },
  cancelled: { title: 'This session was cancelled', message: 'You don’t need to check in.' },
};
