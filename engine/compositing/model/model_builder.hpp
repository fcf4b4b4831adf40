#pragma once

#include <filesystem>

#include "compositing/model/panorama_model.hpp"
#include "core/job_context.hpp"

namespace cyclora {

// Computes and saves the model of the alignment in `modelDirectory`, unless it already has one with
// `options`.
void buildModel(const std::filesystem::path& modelDirectory, const ModelOptions& options,
                const JobContext& context);

}  // namespace cyclora
