/** Renders the app's and the manual's pictures from the meshes. Needs ImageMagick. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { FILES_DIGEST, FILES_FOLDER } from '../files';
import { render, type Scene } from '../pictures/render';
import { PART_SCENES, RANGE_SCENES, WIDE_SCENES } from '../pictures/scenes';

const OVERSAMPLING = 2;

function save(scenes: Record<string, Scene>, folder: string, width: number, height: number): void {
  for (const [name, scene] of Object.entries(scenes)) {
    const [fullWidth, fullHeight] = [width * OVERSAMPLING, height * OVERSAMPLING];
    const raw = ['-size', `${fullWidth}x${fullHeight}`, '-depth', '8', 'rgba:-'];
    const webp = ['-resize', `${width}x${height}`, '-quality', '82', `${folder}/${name}.webp`];
    execFileSync('convert', [...raw, ...webp], { input: render(scene, fullWidth, fullHeight) });
  }
}

save(WIDE_SCENES, `${FILES_FOLDER}/pictures`, 1040, 650);
save(PART_SCENES, `${FILES_FOLDER}/pictures`, 270, 270);
save(RANGE_SCENES, 'docs/pictures', 720, 600);
writeFileSync(`${FILES_FOLDER}/pictures/files-digest.txt`, FILES_DIGEST);
