import type {
  CameraProblem,
  Scanner,
  ViewfinderProps,
} from '@app/device/Scanner';

import { Setting } from '../Setting';
import StandInViewfinder from './StandInViewfinder';

/** A phone's scanner without a phone. The dev panel and the screen tests work it. */
export class StandInScanner implements Scanner {
  readonly problem = new Setting<CameraProblem | undefined>(undefined);
  readonly tagInView = new Setting('');
  readonly handScan = new Setting('');

  Viewfinder = (props: ViewfinderProps) => (
    <StandInViewfinder
      {...props}
      problem={this.problem}
      tagInView={this.tagInView}
    />
  );

  /** As if the user had allowed the camera there. */
  openSettings = async () => this.problem.set(undefined);

  onPermissionChange = this.problem.follow;

  onHandScan = this.handScan.follow;
}
