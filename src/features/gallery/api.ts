import { countPhotos, listGalleryPhotos } from '../../db/photoRepository';
import type { GalleryCursor, GalleryPhoto } from '../../domain/gallery';
import { baseApi } from '../../store/baseApi';
import { toQueryFn } from '../../store/toQueryFn';

const PAGE_SIZE = 150;

const galleryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    countPhotos: build.query({
      queryFn: toQueryFn(({ database }) => countPhotos(database)),
      providesTags: ['Items'],
    }),
    listGalleryPhotos: build.infiniteQuery<GalleryPhoto[], void, GalleryCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page[PAGE_SIZE - 1],
      },
      queryFn: toQueryFn(({ database }, { pageParam }) =>
        listGalleryPhotos(database, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Items'],
    }),
  }),
});

export const { useCountPhotosQuery, useListGalleryPhotosInfiniteQuery } = galleryApi;
