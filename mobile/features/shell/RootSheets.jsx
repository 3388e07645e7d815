import { AnswerSheet } from '#mobile/features/asks/AnswerSheet';
import { AskSheet } from '#mobile/features/asks/AskSheet';
import { NewsSheet } from '#mobile/features/asks/NewsSheet';
import { ChooseListsSheet } from '#mobile/features/lists/ChooseListsSheet';
import { ClaimantSheet } from '#mobile/features/referrals/ClaimantSheet';
import { DetailsSheet } from '#mobile/features/referrals/DetailsSheet';
import { RecommendByIdSheet } from '#mobile/features/referrals/RecommendByIdSheet';
import { ReferralSheet } from '#mobile/features/referrals/ReferralSheet';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { PhoneSheet } from '#mobile/features/settings/PhoneSheet';
import { closeSheet } from '#mobile/platform/sheets';

const sheets = {
  edit: ReferralSheet,
  details: DetailsSheet,
  claimant: ClaimantSheet,
  recommend: RecommendByIdSheet,
  ask: AskSheet,
  answer: AnswerSheet,
  news: NewsSheet,
  lists: ChooseListsSheet,
  report: ReportSheet,
  phone: PhoneSheet,
};

/** The sheet that `openSheet` asked for. */
export function RootSheets({ name, props }) {
  const Open = sheets[name];
  return <Open key={props.id} {...props} onClose={closeSheet} />;
}
