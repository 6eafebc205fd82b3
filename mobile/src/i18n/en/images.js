export const images = {
  avatar: {
    name: 'Profile photo',
    add: 'Add photo',
    change: 'Change photo',
    crop: 'Crop photo',
    remove: 'Remove photo',
    sending: 'Uploading photo',
    failed: 'Photo not uploaded',
  },
  logo: {
    name: 'Team logo',
    crop: 'Crop logo',
    remove: 'Remove logo',
    sending: 'Uploading logo',
    failed: 'Logo not uploaded',
  },
  banner: {
    name: 'Team banner',
    crop: 'Crop banner',
    remove: 'Remove banner',
    sending: 'Uploading banner',
    failed: 'Banner not uploaded',
  },
  photo: {
    name: 'Ground photo',
    crop: 'Crop photo',
    sending: 'Uploading photo',
    failed: 'Photo not uploaded',
  },

  gallery: 'Gallery',
  camera: 'Camera',

  frame: 'Crop frame',
  cropHint: 'Drag and pinch. Everyone sees what is in the frame.',
  blurry: 'This may look blurry at full size',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  left: 'Move photo left',
  right: 'Move photo right',
  up: 'Move photo up',
  down: 'Move photo down',
  reset: 'Reset crop',
  fit: 'Fit whole',
  fill: 'Fill frame',
  use: 'Use photo',

  percent: '{{percent}}%',
  discard: 'Discard',

  failure: {
    galleryDenied:
      'Photo access is off. Allow it in your phone’s settings, or carry on without a picture.',
    cameraDenied:
      'Camera access is off. Allow it in your phone’s settings, or choose from the gallery.',
    noCamera: 'No camera is available. Choose from the gallery instead.',
    unreadable: 'That file could not be opened as a picture. Try a JPEG, PNG or WebP.',
    gone: 'This picture is no longer on your phone. Choose it again.',
    interrupted: 'The app closed before the upload finished.',
  },
};
