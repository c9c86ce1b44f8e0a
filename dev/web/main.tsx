import App from '@app/App';

import { browser } from '../../App/web/browser';
import { mount } from '../../App/web/mount';
import CameraControls from './camera/CameraControls';
import { devCamera } from './camera/devCamera';
import { devPicker } from './gallery/devPicker';
import GalleryControls from './gallery/GalleryControls';
import { devLocation } from './location/devLocation';
import LocationControls from './location/LocationControls';
import Panel from './Panel';
import { devScanner } from './scanner/devScanner';
import ScannerControls from './scanner/ScannerControls';

mount(
  <>
    <App
      device={{
        ...browser,
        scanner: devScanner,
        camera: devCamera,
        picker: devPicker,
        location: devLocation,
      }}
    />
    <Panel>
      <ScannerControls />
      <CameraControls />
      <GalleryControls />
      <LocationControls />
      <fieldset>
        <legend>Customers</legend>
        <a href="/provider" target="_blank">
          Send a message, call or parcel status
        </a>
      </fieldset>
    </Panel>
  </>,
);
