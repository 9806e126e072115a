export const photos = {
  title: 'Photos',
  takePhoto: 'Take photo',
  choosePhotos: 'Choose photos',
  cameraDenied:
    'Pinroute may not use the camera. Allow it in your device’s settings, or choose photos that you already have.',
  cameraFailed: 'The camera could not be opened.',
  libraryFailed: 'Your photos could not be opened. Try again.',
  addFailed: {
    one: '%{count} photo could not be added.',
    other: '%{count} photos could not be added.',
  },
  limitReached: 'An activity can have up to %{max} photos.',
  position: 'Photo %{number} of %{total}',
  positionWithStatus: 'Photo %{number} of %{total}: %{status}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoom: 'Zoom in or out',
  delete: 'Delete photo',
  deleted: 'Photo deleted',
  status: {
    waiting: {
      title: 'Waiting to upload',
      message: 'It is saved on this device. Your team sees it as soon as it is uploaded.',
    },
    failed: {
      title: 'Upload failed',
      message: 'The server did not accept this photo. It is still saved on this device.',
    },
    notUploaded: {
      title: 'Not uploaded yet',
      message: 'It appears here when the device that added it is back online.',
    },
    notDownloaded: {
      title: 'Not downloaded yet',
      message: 'It downloads when this device is online and has enough free storage.',
    },
    missing: {
      title: 'Not in the backup',
      message: 'This photo had not been downloaded when the backup was made.',
    },
  },
} as const;
