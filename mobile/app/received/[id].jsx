import { deferred } from '#mobile/features/shell/deferred';

export default deferred('ReceivedListScreen');
