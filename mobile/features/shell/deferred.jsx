import { useDeferred } from '#mobile/components/deferred';
import * as parts from './deferred-screens';

// Phones have every screen in their bundle.
useDeferred.setState({ parts });

export const deferred = (name) => parts[name];

export function loadDeferred() {}
