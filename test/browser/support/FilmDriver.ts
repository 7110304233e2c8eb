import path from 'node:path';
import {getFixturePath} from '../../helpers/films';
import {decodePng} from '../../helpers/pixels';

/** Drives the real services on WebGL and WebCodecs, with no screens. */
export class FilmDriver {
  constructor(harness, testInfo) {
    this.harness = harness;
    this.testInfo = testInfo;
    this.commands = harness.getCommands('film');
  }

  /** A new film with one lane per fixture name or absolute path. */
  async createProject(fileNames, {aspect = '16:9', fps = 30} = {}) {
    await this.harness.selectFiles(
      fileNames.map(name =>
        path.isAbsolute(name) ? name : getFixturePath(name),
      ),
    );
    return this.commands.getProject(
      await this.commands.createFilm({name: 'Imported', aspect, fps}),
    );
  }

  async importAssets(fileNames) {
    return (await this.createProject(fileNames)).assets;
  }

  async renderImages(project, timesMs, shortSide = 360) {
    await this.commands.saveProject(project);
    return (
      await this.commands.renderFrames(project.id, timesMs, shortSide)
    ).map(decodePng);
  }

  async renderImage(project, timeMs = 0, shortSide = 360) {
    return (await this.renderImages(project, [timeMs], shortSide))[0];
  }

  async renderPoster(project) {
    return decodePng(
      await this.harness.getCommands('inspect').getPoster(project.id),
    );
  }

  /** Returns the path of the MP4. */
  async exportVideo(project, options = {}) {
    const outputPath = this.testInfo.outputPath('export.mp4');
    await this.commands.saveProject(project);
    await this.harness.saveSharedFile(outputPath, () =>
      this.commands.exportFilm(project.id, {resolution: 720, ...options}),
    );
    return outputPath;
  }

  async inspectSound(videoPath) {
    await this.harness.selectFiles([videoPath]);
    return this.harness.getCommands('inspect').inspectSound();
  }

  async decodeVideo(
    videoPath,
    {frameIndexes = null, outputWidth = 160, outputHeight} = {},
  ) {
    await this.harness.selectFiles([videoPath]);
    const {pngFiles, ...report} = await this.harness
      .getCommands('inspect')
      .inspectVideo(frameIndexes, outputWidth, outputHeight);
    return {...report, images: pngFiles.map(decodePng)};
  }
}
