import path from 'node:path';

import { bookIdSchema, languageSchema } from '@portico/core';
import { Hono } from 'hono';
import * as z from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { sendFile } from '../http/sendFile';

/** Episode N belongs to book N. The file path is built only from these parsed values. */
const audioKeySchema = z.object({ episodeNumber: bookIdSchema, language: languageSchema });

export function createAudioRoute({ config }: Dependencies): Hono {
  return new Hono().get('/episodes/:id/audio', (context) => {
    const result = audioKeySchema.safeParse({
      episodeNumber: Number(/^episode-(\d\d)$/.exec(context.req.param('id'))?.[1]),
      language: context.req.query('language') ?? 'en',
    });
    if (!result.success) {
      throw new ApiError('not_found', 'The episode id or the language is unknown');
    }
    const { episodeNumber, language } = result.data;
    const filePath = path.join(config.AUDIO_DIRECTORY, language, `${episodeNumber}.m4a`);
    return sendFile(context, filePath, 'audio/mp4');
  });
}
