import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import { type ErrorDetails, toErrorDetails } from '../domain/errors';
import type { OperationContext } from '../features/operationContext';

type Operation<Argument, Result> = (
  context: OperationContext,
  argument: Argument,
) => Promise<Result>;

/** `Argument` is inferred as unknown for an operation that takes none. */
type QueryArgument<Argument> = unknown extends Argument ? void : Argument;

/** RTK Query reserves undefined for data that has not loaded. */
type QueryData<Result> = Result extends void ? null : Result;

type QueryFn<Argument, Result> = (
  argument: QueryArgument<Argument>,
  api: BaseQueryApi,
) => Promise<{ data: QueryData<Result> } | { error: ErrorDetails }>;

/**
 * Adapts `operation` to an endpoint's `queryFn`. An undefined result becomes null, and a rejection
 * becomes the endpoint's `error`.
 */
export function toQueryFn<Argument, Result>(
  operation: Operation<Argument, Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra, endpoint }) => {
    // createStore passes the context as the thunk's extra argument, which RTK Query cannot type.
    const context = extra as OperationContext;
    try {
      const result = await operation(context, argument as Argument);
      return { data: (result ?? null) as QueryData<Result> };
    } catch (error) {
      const details = toErrorDetails(error);
      if (details.code === 'unexpected') {
        context.services.logger.logError(`Endpoint ${endpoint} failed`, error);
      }
      return { error: details };
    }
  };
}
