DROP INDEX "envelopes_nonce";--> statement-breakpoint
CREATE UNIQUE INDEX "envelopes_identity" ON "envelopes" USING btree ((nonce || from_device || to_device));