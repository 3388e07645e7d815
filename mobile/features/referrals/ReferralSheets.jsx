import { closeReferralSheet } from '#mobile/entities/referral/sheets';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { PhoneSheet } from '#mobile/features/settings/PhoneSheet';
import { ClaimantSheet } from './ClaimantSheet';
import { DetailsSheet } from './DetailsSheet';
import { ReferralSheet } from './ReferralSheet';

const sheets = {
  edit: ReferralSheet,
  details: DetailsSheet,
  claimant: ClaimantSheet,
  report: ReportSheet,
  phone: PhoneSheet,
};

/** The sheet that `openReferralSheet` asked for. */
export function ReferralSheets({ name, props }) {
  const Open = sheets[name];
  return <Open key={props.id} {...props} onClose={closeReferralSheet} />;
}
