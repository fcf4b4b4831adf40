#pragma once

#include <gtest/gtest.h>

#include <filesystem>
#include <functional>
#include <optional>

#include "core/error.hpp"
#include "core/job_context.hpp"

namespace cyclora {

// Gives each test an empty data directory and a context with the desktop codecs.
class EngineTest : public testing::Test {
 protected:
  EngineTest();
  ~EngineTest() override;

  const std::filesystem::path directory;
  const JobContext context;
};

// Returns the code of the EngineError that `action` throws; empty if it throws none.
std::optional<ErrorCode> catchErrorCode(const std::function<void()>& action);

}  // namespace cyclora
