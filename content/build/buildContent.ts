import { findBlockingProblems } from '../lint/findBlockingProblems';
import { ContentError } from '../source/problem';
import { type AssembledPack, assemblePacks, createCatalog } from './assemblePacks';
import { compileTopicsOrThrow } from './compileTopic';
import { createAssetFiles } from './createAssetFiles';
import { createDistFiles } from './createDistFiles';
import { syncDirectory } from './syncDirectory';

interface BuildDirectories {
  topicsDirectory: string;
  distDirectory: string;
  assetsDirectory: string;
}

/** Builds all packs and the app's assets. Broken content throws before any output changes. */
export async function buildContent({
  topicsDirectory,
  distDirectory,
  assetsDirectory,
}: BuildDirectories): Promise<AssembledPack[]> {
  const topics = compileTopicsOrThrow(topicsDirectory);
  const problems = findBlockingProblems(topics);
  if (problems.length > 0) throw new ContentError(problems);
  const packs = assemblePacks(topics);
  const distFiles = await createDistFiles(packs);
  const assetFiles = await createAssetFiles(packs, createCatalog(topics));
  syncDirectory(distDirectory, distFiles);
  syncDirectory(assetsDirectory, assetFiles);
  return packs;
}
