CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"pkce_verifier" text NOT NULL,
	"app_challenge" text NOT NULL,
	"app_redirect_url" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"app_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sso_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"user_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"is_tombstone" boolean NOT NULL,
	CONSTRAINT "changes_user_id_entity_type_entity_id_pk" PRIMARY KEY("user_id","entity_type","entity_id")
);
--> statement-breakpoint
CREATE TABLE "field_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"request" jsonb NOT NULL,
	"status" text DEFAULT 'preparing' NOT NULL,
	"progress_pct" integer DEFAULT 0 NOT NULL,
	"file_name" text NOT NULL,
	"byte_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fields" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"boundary" jsonb NOT NULL,
	"area_ha" double precision NOT NULL,
	"crop" text,
	"row_spacing_cm" double precision,
	"seeding_rate_per_acre" double precision,
	"obstacle_height_m" double precision,
	"refreshed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flight_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"battery_index" integer NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"photos_taken" integer NOT NULL,
	"end_reason" text,
	"device_id" uuid
);
--> statement-breakpoint
CREATE TABLE "missions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"status" text NOT NULL,
	"plan" jsonb,
	"boundary" jsonb NOT NULL,
	"geometry_cursor" bigint,
	"crop" text,
	"row_spacing_cm" double precision,
	"seeding_rate_per_acre" double precision,
	"flying_device_id" uuid,
	"resume_index" integer NOT NULL,
	"resume_point" jsonb,
	"flown_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"photo_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"chunk_keys" text[] DEFAULT '{}' NOT NULL,
	"received_byte_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "photo_uploads_photo_unique" UNIQUE("photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"session_id" uuid,
	"file_name" text NOT NULL,
	"band" text NOT NULL,
	"capture_id" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"alt_m" double precision,
	"taken_at" timestamp with time zone NOT NULL,
	"byte_count" integer NOT NULL,
	"sha256" text NOT NULL,
	"upload_state" text DEFAULT 'pending' NOT NULL,
	"remote_key" text
);
--> statement-breakpoint
CREATE TABLE "photo_preparations" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"mission_id" uuid NOT NULL,
	"status" text NOT NULL,
	"rejection_reason" text
);
--> statement-breakpoint
CREATE TABLE "processing_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"product_ids" jsonb NOT NULL,
	"started_at" timestamp with time zone,
	"progress_published_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "processing_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"run_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"source" text,
	"product_types" jsonb NOT NULL,
	"task_count" integer NOT NULL,
	"started_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "processing_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"step_id" uuid NOT NULL,
	"task_index" integer NOT NULL,
	"photo_id" uuid,
	"completed_fraction" real DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"progress" jsonb,
	"failure_reason" text,
	"tile_url_template" text,
	"bounds" jsonb NOT NULL,
	"stats" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scout_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"product_id" uuid,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"text" text NOT NULL,
	"text_device_id" uuid,
	"photo_id" uuid,
	"is_conflict_copy" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"units" text NOT NULL,
	"default_front_overlap_pct" integer NOT NULL,
	"default_side_overlap_pct" integer NOT NULL,
	"is_wifi_only" boolean NOT NULL,
	"has_color_blind_palette" boolean NOT NULL,
	CONSTRAINT "settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"change_cursor" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "weed_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"area_m2" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_codes" ADD CONSTRAINT "sso_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_identities" ADD CONSTRAINT "sso_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_exports" ADD CONSTRAINT "field_exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_exports" ADD CONSTRAINT "field_exports_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fields" ADD CONSTRAINT "fields_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_sessions" ADD CONSTRAINT "flight_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_sessions" ADD CONSTRAINT "flight_sessions_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_uploads" ADD CONSTRAINT "photo_uploads_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_preparations" ADD CONSTRAINT "photo_preparations_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_runs" ADD CONSTRAINT "processing_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_runs" ADD CONSTRAINT "processing_runs_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_steps" ADD CONSTRAINT "processing_steps_run_id_processing_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."processing_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_tasks" ADD CONSTRAINT "processing_tasks_step_id_processing_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."processing_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scout_notes" ADD CONSTRAINT "scout_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scout_notes" ADD CONSTRAINT "scout_notes_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weed_points" ADD CONSTRAINT "weed_points_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "changes_sequence_index" ON "changes" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "field_exports_user_index" ON "field_exports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "fields_user_index" ON "fields" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flight_sessions_mission_index" ON "flight_sessions" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "flight_sessions_user_index" ON "flight_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "missions_field_index" ON "missions" USING btree ("field_id");--> statement-breakpoint
CREATE INDEX "missions_user_index" ON "missions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_mission_index" ON "photos" USING btree ("mission_id","upload_state");--> statement-breakpoint
CREATE INDEX "photos_user_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photo_preparations_mission_index" ON "photo_preparations" USING btree ("mission_id","status");--> statement-breakpoint
CREATE INDEX "processing_runs_mission_index" ON "processing_runs" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "processing_steps_run_index" ON "processing_steps" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "processing_tasks_step_index" ON "processing_tasks" USING btree ("step_id");--> statement-breakpoint
CREATE INDEX "processing_tasks_photo_index" ON "processing_tasks" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "products_mission_index" ON "products" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "products_user_index" ON "products" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "scout_notes_field_index" ON "scout_notes" USING btree ("field_id");--> statement-breakpoint
CREATE INDEX "scout_notes_user_index" ON "scout_notes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "weed_points_product_index" ON "weed_points" USING btree ("product_id");