/** What the viewer page tells its host. The host answers `ready` with one message: the PDF, in base64. */
export type ViewerStatus = 'ready' | 'shown' | 'failed';
