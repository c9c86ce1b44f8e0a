export const scan = {
  title: 'Scan',
  byCamera: 'Scan a tag',
  hideCamera: 'Hide the camera',
  typeCode: 'Type the code',
  open: 'Open',
  aim: 'Point at a part’s or a shelf’s tag',
  read: 'Scanned. Move away to scan it again.',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  handTip: 'A hand scanner works on every screen.',
  unknown: 'No part or shelf has the code “{{code}}”.',
  scanned: 'Scanned {{code}}',
  formIsKept:
    'Your form is still open underneath. Finish it and scan again to open the card.',
  openSettings: 'Open Settings',
  noCamera: {
    denied: {
      title: 'Unbolt may not use the camera',
      hint: 'It needs the camera to read tags. Allow it in Settings, or type the code above.',
    },
    deniedToSite: {
      title: 'The browser blocks the camera',
      hint: 'Unbolt needs it to read tags. Press the icon beside the page’s address and allow the camera, or type the code above.',
    },
    missing: {
      title: 'No camera found',
      hint: 'Connect one, use a hand scanner, or type the code above.',
    },
    insecure: {
      title: 'The camera needs an https address',
      hint: 'Browsers keep it from other pages. Ask whoever runs your server for https. Until then, use a hand scanner or type the code above.',
    },
    failed: {
      title: 'The scanner could not start',
      hint: 'Close other apps that use the camera and try again, or type the code above.',
    },
  },
  pickPart: 'Add a part',
  several: 'Several parts have this code. Pick one.',
  isShelf: '{{code}} is a shelf. Scan the tag on the part itself.',
  is: {
    in_stock: '{{article}} “{{name}}” is in stock.',
    reserved: '{{article}} “{{name}}” is reserved.',
    sold: '{{article}} “{{name}}” is sold.',
    written_off: '{{article}} “{{name}}” is written off.',
    deleted: 'The card of {{article}} “{{name}}” is deleted.',
  },
  wanted: {
    in_stock: 'Only parts in stock can be added here.',
    reserved: 'Only reserved parts can be added here.',
    sold: 'Only sold parts can be added here.',
    written_off: 'Only written-off parts can be added here.',
  },
};
