export interface DownloadedFile {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

export interface Files {
  print(file: DownloadedFile): Promise<void>;
  save(file: DownloadedFile): Promise<void>;
}
