import {formatCount} from './plural';

const TYPE_DETAILS = 'You can still keep it, and type the shop and total.';

export const scan = {
  title: 'Scan',
  subtitle: 'A receipt’s QR code',
  photoTitle: 'Photo',
  photoSubtitle: 'Of the receipt',
  codeHint: 'Point at the QR code on the receipt',
  photoHint: 'Fit the whole receipt in the picture',
  otherCodeHint: 'That code isn’t a receipt’s. Look for another one on it.',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  takePhoto: 'Take a photo',
  importPicture: 'Import picture',
  importPdf: 'Import PDF',
  pasteLink: 'Paste a link',
  pdfPrivacy: 'A PDF goes to our server to be read, and isn’t kept there.',
  cameraDeniedTitle: 'The camera is switched off',
  cameraDenied:
    'Allow the camera in your phone’s settings, or add the receipt another way below.',
  cameraFailedTitle: 'The camera won’t start',
  cameraFailed:
    'Another app may be using it. Try again, or add the receipt another way below.',
  openSettings: 'Open Settings',
  paste: {
    label: 'Receipt link',
    hint: 'A whole message is fine. Only the link is kept.',
    fromClipboard: 'Paste what I copied',
    submit: 'Read the link',
    noLink: 'There’s no complete receipt link in this text.',
  },
  photoCode: {
    title: 'Read its QR code instead',
    privacy: 'The photo goes to our server to be read, and isn’t kept there.',
    unavailable: 'Our server can’t be reached. Try again, or type the details.',
    unsupported: 'This country isn’t supported yet, so type the details.',
    unreadable:
      'No receipt code could be read in this photo, so type the details.',
  },
  preview: {
    title: 'New receipt',
    pdfSubtitle: 'From a PDF',
    waitingTitle: 'Fetching the items',
    waitingPdfTitle: 'Reading the PDF on our server',
    waiting: 'No need to wait. Save it now and the items will follow.',
    externalLinkTitle: 'Add this receipt?',
    externalLink:
      'This link came from another app. Nothing has been kept or sent yet.',
    externalPdfTitle: 'Read this PDF?',
    confirmLink: 'Fetch the items',
    confirmPdf: 'Send and read it',
    save: 'Save receipt',
    saved: 'Receipt saved',
    itemCount: (count: number) => `${formatCount(count, 'item')} added`,
    keptPending: 'Receipt kept as pending',
    keptPendingDetail: 'Its items will be added when they arrive.',
  },
  openExisting: 'Open the saved receipt',
  differentPurchase: 'It’s a different purchase',
  scanAnother: 'Scan another',
  saveAsPhoto: 'Save as photo receipt',
  keepPdf: 'Keep the PDF',
  refusals: {
    duplicate: {
      title: 'You already saved this receipt',
      message: 'It has the same code as one you have, so nothing was added.',
    },
    similar: {
      title: 'This looks like a receipt you have',
      message: 'One with the same shop, total and time is already saved.',
    },
    unsupported: {
      title: 'Country not yet supported; save as photo receipt',
      message: `Items can be read in Montenegro and Albania. ${TYPE_DETAILS}`,
    },
    notReceipt: {
      title: 'That isn’t a receipt’s code',
      message: `It has no link to a tax authority. ${TYPE_DETAILS}`,
    },
    noLink: {
      title: 'No receipt code in this PDF',
      message: `Its first five pages have none. ${TYPE_DETAILS}`,
    },
    encrypted: {
      title: 'This PDF needs a password',
      message: `A locked PDF can’t be read. ${TYPE_DETAILS}`,
    },
    tooComplex: {
      title: 'This PDF took too long to read',
      message: TYPE_DETAILS,
    },
    tooLarge: {
      title: 'This PDF is over 10 MB',
      message: 'Scan the code on it instead, or paste its link.',
    },
    malformed: {
      title: 'This file is damaged, or isn’t a PDF',
      message: 'Download it again, or scan the code on the receipt.',
    },
  },
};
