import { deferred } from '../../features/shell/deferred';

export default deferred('BlockedScreen');
