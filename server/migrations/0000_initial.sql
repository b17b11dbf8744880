CREATE TABLE "lockouts" (
	"email" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "message_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"token_hash" text NOT NULL,
	"delivery_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_links_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_method" text NOT NULL,
	"phone" text,
	"sealed_totp_secret" "bytea",
	"failures" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"bound_to" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_code" "bytea",
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_bound_to_user_id_pk" PRIMARY KEY("bound_to","user_id")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_access_hash" UNIQUE("access_hash")
);
--> statement-breakpoint
CREATE TABLE "operator" (
	"id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"tax_code" text NOT NULL,
	"address" text NOT NULL,
	"representative" text NOT NULL,
	"representative_title" text NOT NULL,
	"phone" text,
	"email" text
);
--> statement-breakpoint
CREATE TABLE "tenants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"tax_code" text NOT NULL,
	"address" text NOT NULL,
	"representative" text NOT NULL,
	"representative_title" text NOT NULL,
	"phone" text,
	"email" text,
	"center_ids" uuid[] DEFAULT '{}' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(translate(legal_name || ' ' || tax_code, 'ĐđÐð', 'dddd'), nfd), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tenants_tax_code" UNIQUE("tax_code")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"tenant_id" uuid,
	"center_ids" uuid[] DEFAULT '{}' NOT NULL,
	"language" text DEFAULT 'vi' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"password_hash" text,
	"code_method" text,
	"phone" text,
	"sealed_totp_secret" "bytea",
	"last_totp_step" integer DEFAULT 0 NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(translate(display_name || ' ' || email, 'ĐđÐð', 'dddd'), nfd), '[\u0300-\u036f]', '', 'g'))) STORED,
	"disabled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "only_tenant_users_have_a_tenant" CHECK (("users"."role" = 'tenant') = ("users"."tenant_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "promotion_brands" (
	"promotion_id" uuid NOT NULL,
	"brand_id" uuid NOT NULL,
	CONSTRAINT "promotion_brands_promotion_id_brand_id_pk" PRIMARY KEY("promotion_id","brand_id")
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"center_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tenant_id" uuid NOT NULL,
	"approved" jsonb,
	"proposed" jsonb NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"review_status" text DEFAULT 'pending' NOT NULL,
	"review_note" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_ids" uuid[] DEFAULT '{}' NOT NULL,
	"file_names" text[] NOT NULL,
	"status" text NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"report" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"alive_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"parent_id" uuid,
	"name_vi" text NOT NULL,
	"name_en" text NOT NULL,
	"keywords_vi" text[] DEFAULT '{}' NOT NULL,
	"keywords_en" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "categories_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "centers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"special_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "centers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "floors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"center_id" uuid NOT NULL,
	"label" text NOT NULL,
	"plan_file_id" uuid,
	"width" integer DEFAULT 1600 NOT NULL,
	"height" integer DEFAULT 1200 NOT NULL,
	CONSTRAINT "floors_label" UNIQUE("center_id","label")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"center_id" uuid NOT NULL,
	"floor_id" uuid NOT NULL,
	"unit_code" text NOT NULL,
	"name" text NOT NULL,
	"category_ids" uuid[] DEFAULT '{}' NOT NULL,
	"pin_x" double precision,
	"pin_y" double precision,
	"is_service" boolean DEFAULT false NOT NULL,
	"tenant_id" uuid,
	"brand_id" uuid,
	CONSTRAINT "stores_unit" UNIQUE("center_id","unit_code")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"center_id" uuid NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "units_center_id_code_pk" PRIMARY KEY("center_id","code")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "invoices_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"external_ref" text,
	"local_id" text,
	"lease_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"tenant_id" uuid NOT NULL,
	"unit_code" text NOT NULL,
	"period" text NOT NULL,
	"lines" jsonb NOT NULL,
	"vat_basis_points" integer NOT NULL,
	"total" bigint NOT NULL,
	"due_date" date NOT NULL,
	"paid_amount" bigint DEFAULT 0 NOT NULL,
	"void_reason" text,
	"standing" text GENERATED ALWAYS AS (case when void_reason is not null then 'void' when paid_amount >= total then 'paid' when paid_amount > 0 then 'partially_paid' else 'issued' end) STORED NOT NULL,
	"reminded_urgency" smallint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"invoice_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"tenant_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"external_ref" text NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"void_reason" text,
	CONSTRAINT "payments_once" UNIQUE("invoice_id","external_ref")
);
--> statement-breakpoint
CREATE TABLE "notice_reads" (
	"user_id" uuid NOT NULL,
	"notice_id" uuid NOT NULL,
	CONSTRAINT "notice_reads_user_id_notice_id_pk" PRIMARY KEY("user_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"title_vi" text NOT NULL,
	"title_en" text NOT NULL,
	"body_vi" text NOT NULL,
	"body_en" text NOT NULL,
	"roles" text[] NOT NULL,
	"center_ids" uuid[] DEFAULT '{}' NOT NULL,
	"author_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"once_key" text,
	"topic" text NOT NULL,
	"link" jsonb NOT NULL,
	"title_vi" text NOT NULL,
	"title_en" text NOT NULL,
	"body_vi" text NOT NULL,
	"body_en" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_once" UNIQUE("once_key","user_id")
);
--> statement-breakpoint
CREATE TABLE "lease_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"round_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_id" uuid NOT NULL,
	"name" text NOT NULL,
	"size" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "leases_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"tenant_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"unit_code" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"terminated_on" date,
	"termination_reason" text,
	"area_hundredths" integer NOT NULL,
	"base_rent_per_m2" bigint NOT NULL,
	"service_charge_per_m2" bigint NOT NULL,
	"deposit_vnd" bigint NOT NULL,
	"clauses" text NOT NULL,
	"contract_file_id" uuid,
	"annex_file_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"next_signer_id" uuid,
	"renews_lease_id" uuid,
	"reminded_at_days" integer,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leases_serial_unique" UNIQUE("serial"),
	CONSTRAINT "leases_renewed_once" UNIQUE("renews_lease_id")
);
--> statement-breakpoint
CREATE TABLE "signing_rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lease_id" uuid NOT NULL,
	"lease_version" integer NOT NULL,
	"terms" jsonb NOT NULL,
	"sent_by" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"signed_on_paper" date,
	"outcome" text DEFAULT 'open' NOT NULL,
	"reason" text,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "one_round_a_version" UNIQUE("lease_id","lease_version")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"round_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	"party" text NOT NULL,
	"order" integer NOT NULL,
	"signer_user_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"signer_email" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"wrong_codes" integer DEFAULT 0 NOT NULL,
	"viewed_at" timestamp (3) with time zone,
	"signed_at" timestamp (3) with time zone,
	"typed_name" text,
	"consent_text" text,
	"code_method" text,
	"device_id" text,
	"ip" text,
	CONSTRAINT "one_signature_a_party" UNIQUE("round_id","party")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"local_id" text NOT NULL,
	"body" text NOT NULL,
	"attachment_url" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_number" UNIQUE("thread_id","number"),
	CONSTRAINT "messages_once" UNIQUE("sender_id","local_id")
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"up_to" integer NOT NULL,
	CONSTRAINT "thread_reads_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"direct" boolean NOT NULL,
	"tenant_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"content" "bytea",
	"queued_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size" integer NOT NULL,
	"sha256" text NOT NULL,
	"width" integer,
	"height" integer,
	"uploader_id" uuid,
	"owner_type" text,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed_content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"action" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"details" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"feed" text NOT NULL,
	"position" bigint NOT NULL,
	CONSTRAINT "changes_kind_record_id_pk" PRIMARY KEY("kind","record_id")
);
--> statement-breakpoint
CREATE TABLE "encryption_keys" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"name" text PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"local_id" text NOT NULL,
	"tenant_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"unit_code" text NOT NULL,
	"category" text NOT NULL,
	"priority" text NOT NULL,
	"description" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"assignee_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_once" UNIQUE("author_id","local_id")
);
--> statement-breakpoint
ALTER TABLE "account_links" ADD CONSTRAINT "account_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotion_brands" ADD CONSTRAINT "promotion_brands_promotion_id_promotions_id_fk" FOREIGN KEY ("promotion_id") REFERENCES "public"."promotions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotion_brands" ADD CONSTRAINT "promotion_brands_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brands" ADD CONSTRAINT "brands_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_parent_id_categories_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floors" ADD CONSTRAINT "floors_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floors" ADD CONSTRAINT "floors_plan_file_id_files_id_fk" FOREIGN KEY ("plan_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_floor_id_floors_id_fk" FOREIGN KEY ("floor_id") REFERENCES "public"."floors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_center_id_unit_code_units_center_id_code_fk" FOREIGN KEY ("center_id","unit_code") REFERENCES "public"."units"("center_id","code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_documents" ADD CONSTRAINT "lease_documents_round_id_signing_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."signing_rounds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lease_documents" ADD CONSTRAINT "lease_documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_contract_file_id_files_id_fk" FOREIGN KEY ("contract_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_next_signer_id_users_id_fk" FOREIGN KEY ("next_signer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_renews_lease_id_leases_id_fk" FOREIGN KEY ("renews_lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_center_id_unit_code_units_center_id_code_fk" FOREIGN KEY ("center_id","unit_code") REFERENCES "public"."units"("center_id","code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signing_rounds" ADD CONSTRAINT "signing_rounds_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signing_rounds" ADD CONSTRAINT "signing_rounds_sent_by_users_id_fk" FOREIGN KEY ("sent_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_round_id_signing_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."signing_rounds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_document_id_lease_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."lease_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_signer_user_id_users_id_fk" FOREIGN KEY ("signer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tenants_created_at_id_index" ON "tenants" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "tenants_center_ids_index" ON "tenants" USING gin ("center_ids");--> statement-breakpoint
CREATE INDEX "users_tenant_id_index" ON "users" USING btree ("tenant_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_role_created_at_id_index" ON "users" USING btree ("role","created_at","id");--> statement-breakpoint
CREATE INDEX "users_center_ids_index" ON "users" USING gin ("center_ids");--> statement-breakpoint
CREATE INDEX "promotions_end_date_index" ON "promotions" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "promotions_center_id_end_date_index" ON "promotions" USING btree ("center_id","end_date");--> statement-breakpoint
CREATE INDEX "brands_tenant_id_index" ON "brands" USING btree ("tenant_id");--> statement-breakpoint
CREATE INDEX "brands_updated_at_id_index" ON "brands" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "brands_review_status_updated_at_id_index" ON "brands" USING btree ("review_status","updated_at","id");--> statement-breakpoint
CREATE INDEX "imports_user_id_id_index" ON "imports" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "stores_center_id_id_index" ON "stores" USING btree ("center_id","id");--> statement-breakpoint
CREATE INDEX "stores_floor_id_index" ON "stores" USING btree ("floor_id");--> statement-breakpoint
CREATE INDEX "stores_brand_id_index" ON "stores" USING btree ("brand_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_external_ref_index" ON "invoices" USING btree ("external_ref") WHERE "invoices"."external_ref" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_local_id_index" ON "invoices" USING btree ("local_id") WHERE "invoices"."local_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices_by_month" ON "invoices" USING btree ("period","id","standing");--> statement-breakpoint
CREATE INDEX "invoices_by_month_in_center" ON "invoices" USING btree ("center_id","period","id","standing");--> statement-breakpoint
CREATE INDEX "invoices_by_month_of_tenant" ON "invoices" USING btree ("tenant_id","period","id","standing");--> statement-breakpoint
CREATE INDEX "invoices_by_standing" ON "invoices" USING btree ("standing","period","id","due_date");--> statement-breakpoint
CREATE INDEX "invoices_by_standing_in_center" ON "invoices" USING btree ("center_id","standing","period","id","due_date");--> statement-breakpoint
CREATE INDEX "invoices_by_standing_of_tenant" ON "invoices" USING btree ("tenant_id","standing","period","id","due_date");--> statement-breakpoint
CREATE INDEX "unpaid_by_month" ON "invoices" USING btree ("period","id","due_date") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_month_in_center" ON "invoices" USING btree ("center_id","period","id","due_date") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_month_of_tenant" ON "invoices" USING btree ("tenant_id","period","id","due_date") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_due_date" ON "invoices" USING btree ("due_date","id") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_due_date_in_center" ON "invoices" USING btree ("center_id","due_date","id") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_due_date_of_tenant" ON "invoices" USING btree ("tenant_id","due_date","id") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "unpaid_by_reminder" ON "invoices" USING btree ("reminded_urgency","due_date") WHERE standing in ('issued', 'partially_paid');--> statement-breakpoint
CREATE INDEX "payments_by_time" ON "payments" USING btree ("paid_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_time_in_center" ON "payments" USING btree ("center_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_time_of_tenant" ON "payments" USING btree ("tenant_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "notices_published_at_id_index" ON "notices" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "notices_center_ids_index" ON "notices" USING gin ("center_ids");--> statement-breakpoint
CREATE INDEX "notices_author_id_index" ON "notices" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_type_published_at_id_index" ON "notices" USING btree ("type","published_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "lease_documents_round_id_index" ON "lease_documents" USING btree ("round_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_contract_and_copy_a_round" ON "lease_documents" USING btree ("round_id","kind") WHERE "lease_documents"."kind" <> 'annex';--> statement-breakpoint
CREATE INDEX "leases_created_at_id_index" ON "leases" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "leases_tenant_id_created_at_id_index" ON "leases" USING btree ("tenant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "leases_center_id_created_at_id_index" ON "leases" USING btree ("center_id","created_at","id");--> statement-breakpoint
CREATE INDEX "leases_status_created_at_id_index" ON "leases" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "leases_center_id_status_created_at_id_index" ON "leases" USING btree ("center_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "leases_status_end_date_index" ON "leases" USING btree ("status","end_date");--> statement-breakpoint
CREATE INDEX "signatures_document_id_index" ON "signatures" USING btree ("document_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_one_direct" ON "threads" USING btree ("tenant_id","center_id") WHERE "threads"."direct";--> statement-breakpoint
CREATE INDEX "threads_last_message_at_id_index" ON "threads" USING btree ("last_message_at","id") WHERE "threads"."direct";--> statement-breakpoint
CREATE INDEX "threads_center_id_last_message_at_id_index" ON "threads" USING btree ("center_id","last_message_at","id") WHERE "threads"."direct";--> statement-breakpoint
CREATE INDEX "deliveries_expires_at_index" ON "deliveries" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "files_created_at_index" ON "files" USING btree ("created_at") WHERE "files"."owner_id" is null;--> statement-breakpoint
CREATE INDEX "audit_log_entity_id_at_id_index" ON "audit_log" USING btree ("entity_id","at","id");--> statement-breakpoint
CREATE INDEX "changes_feed_position_index" ON "changes" USING btree ("feed","position");--> statement-breakpoint
CREATE INDEX "requests_created_at_id_index" ON "requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "requests_status_created_at_id_index" ON "requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_tenant_id_created_at_id_index" ON "requests" USING btree ("tenant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_center_id_created_at_id_index" ON "requests" USING btree ("center_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_center_id_status_created_at_id_index" ON "requests" USING btree ("center_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_open" ON "requests" USING btree ("created_at","id") WHERE "requests"."status" in ('submitted', 'assigned', 'in_progress');