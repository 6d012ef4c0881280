import arabicData from '@tesseract.js-data/ara';
import englishData from '@tesseract.js-data/eng';
import {
  createWorker,
  OEM,
  PSM,
  type RecognizeOptions,
  type Worker,
  type WorkerParams,
} from 'tesseract.js';
import type { Language } from '../../../../domain/language';
import { removeInvisibleCharacters } from '../../../../domain/questions/parsing/textCleanup';
import type { GrayImage } from '../image/grayImage';

export interface OcrWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
}

const LANGUAGE_DATA = { en: englishData, ar: arabicData };

/** One worker a language for the life of the process. Jobs share no state, so calls may overlap. */
const workers = new Map<Language, Promise<Worker>>();

async function startWorker(language: Language): Promise<Worker> {
  const { code, gzip, langPath } = LANGUAGE_DATA[language];
  const worker = await new Promise<Worker>((resolve, reject) => {
    // Without `errorHandler`, a failed job throws outside any promise and ends the process.
    const options = { langPath, gzip, cacheMethod: 'none', errorHandler: reject };
    createWorker(code, OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function getWorker(language: Language): Promise<Worker> {
  let worker = workers.get(language);
  if (!worker) {
    worker = startWorker(language);
    workers.set(language, worker);
    worker.catch(() => workers.delete(language));
  }
  return worker;
}

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/**
 * Reads an image of one line into words in reading order. `isRawLine` bypasses Tesseract's own
 * line finding, which is less accurate but also reads the short lines that it rejects.
 */
export async function recognizeWords(
  image: GrayImage,
  language: Language,
  isRawLine = false,
): Promise<OcrWord[]> {
  const worker = await getWorker(language);
  const options: Partial<RecognizeOptions & WorkerParams> = {
    tessedit_pageseg_mode: isRawLine ? PSM.RAW_LINE : PSM.SINGLE_LINE,
  };
  const { data } = await worker.recognize(encodePgm(image), options, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text: removeInvisibleCharacters(text).trim(),
      confidence,
      left: bbox.x0,
      right: bbox.x1,
    }))
    .filter((word) => word.text !== '');
}

/** Lets a script exit. A later `recognizeWords` call starts new workers. */
export async function stopOcrWorkers(): Promise<void> {
  const startedWorkers = [...workers.values()];
  workers.clear();
  await Promise.allSettled(startedWorkers.map(async (worker) => (await worker).terminate()));
}
