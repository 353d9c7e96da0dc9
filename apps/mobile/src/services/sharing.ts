export interface SharingServices {
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet; cancelling is not an error. Absent in browsers without one. */
  sendLink?: (link: { title: string; url: string }) => Promise<void>;
}
