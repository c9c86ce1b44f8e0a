export interface DownloadedFile {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** Its address needs no header. */
export interface RemoteFile {
  id: string;
  name: string;
  url: string;
}

export interface Files {
  print(file: DownloadedFile): Promise<void>;
  save(file: DownloadedFile): Promise<void>;
}
