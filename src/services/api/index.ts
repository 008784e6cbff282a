import type { ApiError } from './errors';
import { generatedApi } from './generated';
import { type Tag, TAG_DEPENDENCIES } from './tags';

export * from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type EndpointName = keyof typeof generatedApi.endpoints;

const providedTagsByEndpoint = new Map<string, Tag[]>();

function addTagDependencies(name: string, definition: { providesTags?: unknown }): void {
  const ownTags = (definition.providesTags ?? []) as Tag[];
  const tags = [...new Set(ownTags.flatMap(tag => [tag, ...(TAG_DEPENDENCIES[tag] ?? [])]))];
  if (tags.length > 0) definition.providesTags = tags;
  providedTagsByEndpoint.set(name, tags);
}

generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map(name => [
      name,
      (definition: object) => addTagDependencies(name, definition),
    ]),
  ),
});

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    /** Accumulates the pages of any generated list endpoint. `usePagedQuery` gives it types. */
    listPages: build.infiniteQuery<
      Page<unknown>,
      { endpointName: EndpointName; args: object },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      async queryFn({ queryArg, pageParam }, { dispatch }) {
        // Every list endpoint takes `cursor` and returns a page, so one stands for the others' type.
        const endpoint = generatedApi.endpoints[queryArg.endpointName as 'listPlans'];
        const args = { ...queryArg.args, cursor: pageParam };
        const result = await dispatch(
          endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
        );
        return result.isSuccess ? { data: result.data } : { error: result.error as ApiError };
      },
      providesTags: (_result, _error, { endpointName }) =>
        providedTagsByEndpoint.get(endpointName) ?? [],
    }),
  }),
});
