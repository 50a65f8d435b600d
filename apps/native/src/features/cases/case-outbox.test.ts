import { randomUUID } from "node:crypto";
import { getNewCaseValues } from "@sutura/domain/cases";
import {
  createErrorResponse,
  mockApi,
  mockUnreachableApi,
} from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { findListedRecord } from "@/lib/api/list-cache";
import { queryClient } from "@/lib/api/query-client";
import {
  enqueueCase,
  flushCaseOutbox,
  getQueuedCases,
  pauseQueuedCase,
} from "./case-outbox";

const { files } = createMockServices();

function queueCase(values = {}, attachments = []) {
  const draft = {
    id: randomUUID(),
    baseVersion: null,
    keptMedia: [],
    attachments,
    values: { ...getNewCaseValues("2027-01-08"), ...values },
  };
  enqueueCase(draft);
  return draft;
}

function queueCaseWithFile() {
  const directory = `user/${randomUUID()}`;
  queueCase({}, [{ path: `${directory}/note.pdf` }]);
  return directory;
}

function buildSavedCase({ mediaKeys, ...fields }) {
  return { ...fields, id: "saved", media: mediaKeys.map((key) => ({ key })) };
}

function flushOutbox() {
  return flushCaseOutbox(files, jest.fn());
}

describe("the case outbox", () => {
  it("sends each case once, in order, when flushes overlap", async () => {
    const requests = mockApi({ "POST /cases": buildSavedCase });
    const clientIds = [queueCase().id, queueCase().id];

    await Promise.all([flushOutbox(), flushOutbox()]);

    expect(requests.map(({ body }) => body.clientId)).toEqual(clientIds);
  });

  it("lists a synced case without waiting for a refetch", async () => {
    const queryKey = [
      "get",
      "/cases",
      { params: { query: { q: "", limit: 40 } } },
    ];
    queryClient.setQueryData(queryKey, { pages: [{ items: [] }] });
    mockApi({ "POST /cases": buildSavedCase });
    queueCase();

    await flushOutbox();

    expect(findListedRecord({ queryKey }, "saved")).toBeDefined();
  });

  it("keeps a case while the server is unreachable", async () => {
    mockUnreachableApi();
    const draft = queueCase();

    await flushOutbox();

    expect(getQueuedCases()).toEqual([draft]);
  });

  it("continues past a refused case", async () => {
    const refusalCode = "patient_identifier_detected";
    mockApi({
      "POST /cases": (body) =>
        body.notes
          ? createErrorResponse(422, refusalCode)
          : buildSavedCase(body),
    });
    const refusedDraft = queueCase({ notes: "MRN 4471902" });
    queueCase();

    await flushOutbox();

    expect(getQueuedCases()).toEqual([{ ...refusedDraft, refusalCode }]);
  });

  it("continues past a case whose upload fails", async () => {
    mockApi({ "GET /health": {}, "POST /cases": buildSavedCase });
    files.uploadFile.mockRejectedValueOnce(new Error("file not found"));
    queueCaseWithFile();
    queueCase();

    await flushOutbox();

    expect(getQueuedCases()).toMatchObject([{ attachments: [{}] }]);
  });

  it("skips a case that is being edited", async () => {
    const requests = mockApi({ "POST /cases": buildSavedCase });
    pauseQueuedCase(queueCase().id);

    await flushOutbox();

    expect(requests).toEqual([]);
  });

  it("does not send a refused case again", async () => {
    const requests = mockApi({
      "POST /cases": () => createErrorResponse(422, "case_date_in_future"),
    });
    queueCase();
    await flushOutbox();

    await flushOutbox();

    expect(requests).toHaveLength(1);
  });

  it("sends an edit with the version that it is based on", async () => {
    const requests = mockApi({});
    enqueueCase({ ...queueCase(), baseVersion: 3 });

    await flushOutbox();

    expect(requests).toMatchObject([{ body: { version: 3 } }]);
  });

  it("applies an edit that followed a lost response", async () => {
    const requests = mockApi({
      "POST /cases": (body) => buildSavedCase({ ...body, notes: "Before" }),
      "PUT /cases/saved": buildSavedCase,
    });
    queueCase({ notes: "After" });

    await flushOutbox();

    expect(requests.at(-1).body).toMatchObject({ notes: "After", version: 1 });
  });

  it("does not upload a file again on a retry", async () => {
    queueCaseWithFile();
    mockUnreachableApi();
    await flushOutbox();
    mockApi({ "POST /cases": buildSavedCase });

    await flushOutbox();

    expect(files.uploadFile).toHaveBeenCalledTimes(1);
  });

  it("uploads a file again once the server has purged it", async () => {
    queueCaseWithFile();
    mockApi({
      "POST /cases": jest
        .fn(buildSavedCase)
        .mockReturnValueOnce(createErrorResponse(422, "media_not_attachable")),
    });

    await flushOutbox();

    expect(files.uploadFile).toHaveBeenCalledTimes(2);
  });

  it("deletes the file of a synced case", async () => {
    const directory = queueCaseWithFile();
    mockApi({ "POST /cases": buildSavedCase });

    await flushOutbox();

    expect(files.deleteDirectory).toHaveBeenCalledWith(directory);
  });
});
